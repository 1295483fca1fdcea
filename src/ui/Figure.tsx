import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import type { ToneName } from './theme/colors';

interface FigureProps {
  label: string;
  value: string;
  tone?: ToneName;
  isOnHero?: boolean;
}

/** A small label above a value. Screen readers announce both as one element. */
export function Figure({ label, value, tone, isOnHero }: FigureProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={{ flexGrow: 1, maxWidth: '100%' }}>
      <Text variant="caption" color={isOnHero ? 'onHeroMuted' : 'textMuted'}>
        {label}
      </Text>
      <Text weight="semibold" color={isOnHero ? 'onHero' : 'text'} tone={tone} isTabular>
        {value}
      </Text>
    </View>
  );
}
