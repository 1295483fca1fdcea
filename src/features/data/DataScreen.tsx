import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { MenuRow } from '../../ui/MenuRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';

export function DataScreen({ navigation: { navigate } }: ScreenProps<'Data'>): ReactNode {
  return (
    <Screen>
      <StackHeader title="Data" />
      <ScrollContent>
        <RowGroup>
          <MenuRow
            title="Import from a spreadsheet"
            icon={Download}
            onPress={() => navigate('Import')}
          />
          <MenuRow
            title="Export to a spreadsheet"
            icon={Share}
            onPress={() => navigate('Export')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
