import { useState, type ReactNode } from 'react';

import { saveSettings } from '../../data/commands/settingsCommands';
import { useDatabase, useSettings } from '../../data/hooks';
import { getCurrencyName, searchCurrencyCodes } from '../../domain/billing/currencies';
import { CardList } from '../../ui/CardList';
import { NoMatchState } from '../../ui/NoMatchState';
import { OptionRow } from '../../ui/OptionRow';
import { Toolbar } from '../../ui/screen/Toolbar';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/sheet/Sheet';
import { useRunCommand } from '../../ui/useRunCommand';

export function CurrencySheet({ onClose }: { onClose: () => void }): ReactNode {
  const database = useDatabase();
  const runCommand = useRunCommand();
  const { currencyCode } = useSettings();

  async function selectCurrency(code: string): Promise<void> {
    const isSaved = await runCommand(() => saveSettings(database, { currencyCode: code }), {
      message: `Amounts are now shown in ${code}`,
      undoCommand: () => saveSettings(database, { currencyCode }),
    });
    if (isSaved) onClose();
  }

  return (
    <Sheet
      title="Currency"
      subtitle="Changing it does not convert any amounts."
      isFullHeight
      onClose={onClose}
    >
      <CurrencySearch selectedCode={currencyCode} onSelect={selectCurrency} />
    </Sheet>
  );
}

interface CurrencySearchProps {
  selectedCode: string;
  onSelect: (currencyCode: string) => void;
}

function CurrencySearch({ selectedCode, onSelect }: CurrencySearchProps): ReactNode {
  const [query, setQuery] = useState('');
  const codes = searchCurrencyCodes(query, selectedCode);

  return (
    <>
      <Toolbar>
        <SearchField
          accessibilityLabel="Search currencies"
          placeholder="Currency, like Euro or CAD"
          value={query}
          onChangeText={setQuery}
        />
      </Toolbar>
      <CardList
        data={codes}
        scrollResetKey={query}
        keyExtractor={(code) => code}
        renderRow={(code) => (
          <OptionRow
            title={getCurrencyName(code)}
            subtitle={code}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        )}
        ListEmptyComponent={<NoMatchState query={query} onClear={() => setQuery('')} />}
      />
    </>
  );
}
