import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Text } from './Text';
import type { ToneName } from './theme/colors';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface MenuRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  /** `red` also colors the title. */
  tone?: ToneName;
  onPress: () => void;
}

/** A row that opens a screen or a sheet. */
export function MenuRow({ title, subtitle, value, icon, tone, onPress }: MenuRowProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      title={
        tone === 'red' ? (
          <Text weight="semibold" tone="red">
            {title}
          </Text>
        ) : (
          title
        )
      }
      subtitle={subtitle}
      leading={icon && <IconTile icon={icon} tone={tone} />}
      summary={
        value !== undefined && (
          <Text
            variant="secondary"
            color="textMuted"
            numberOfLines={2}
            style={!isNarrow && styles.inlineValue}
          >
            {value}
          </Text>
        )
      }
      trailing={<Icon icon={ChevronRight} size={18} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ inlineValue: { maxWidth: '45%', textAlign: 'right' } });
