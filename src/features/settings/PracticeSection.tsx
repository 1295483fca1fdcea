import Building from 'lucide-react-native/icons/building';
import Coins from 'lucide-react-native/icons/coins';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';

import { useSettings } from '../../data/hooks';
import { getCurrencyName } from '../../domain/billing/currencies';
import { joinDetails } from '../../domain/text';
import { MenuRow } from '../../ui/MenuRow';
import { RowGroup } from '../../ui/RowGroup';

import { CurrencySheet } from './CurrencySheet';
import { PracticeSheet } from './PracticeSheet';

type OpenSheet = 'practiceName' | 'practicePhone' | 'currency';

export function PracticeSection(): ReactNode {
  const { practiceName, practicePhone, currencyCode } = useSettings();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <MenuRow
          title="Practice name"
          subtitle={practiceName ?? 'Add it for quotes and receipts'}
          icon={Building}
          tone="teal"
          onPress={() => setOpenSheet('practiceName')}
        />
        <MenuRow
          title="Practice phone"
          subtitle={practicePhone ?? 'Not set'}
          icon={Phone}
          tone="blue"
          onPress={() => setOpenSheet('practicePhone')}
        />
        <MenuRow
          title="Currency"
          subtitle={joinDetails(getCurrencyName(currencyCode), currencyCode)}
          icon={Coins}
          tone="amber"
          onPress={() => setOpenSheet('currency')}
        />
      </RowGroup>
      {(openSheet === 'practiceName' || openSheet === 'practicePhone') && (
        <PracticeSheet focusedField={openSheet} onClose={closeSheet} />
      )}
      {openSheet === 'currency' && <CurrencySheet onClose={closeSheet} />}
    </>
  );
}
