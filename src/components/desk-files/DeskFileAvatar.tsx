import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumBy } from 'remeda';

import { getDeskFileInitials } from '../../domain/deskFileLabels';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { Text } from '../../ui/Text';
import type { ToneName } from '../../ui/theme/colors';
import { RADII } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/useTheme';

const AVATAR_TONES: readonly ToneName[] = ['blue', 'teal', 'violet', 'amber'];

const AVATAR_SIZES = {
  small: { diameter: 30, textVariant: 'caption' },
  /** As wide as an IconTile. */
  tile: { diameter: 36, textVariant: 'caption' },
  medium: { diameter: 42, textVariant: 'secondary' },
  large: { diameter: 60, textVariant: 'title' },
} as const;

interface DeskFileAvatarProps {
  deskFile: Pick<DeskFile, 'name' | 'fileCode'>;
  size?: keyof typeof AVATAR_SIZES;
}

function getAvatarTone(fileCode: string): ToneName {
  const checksum = sumBy([...fileCode], (character) => character.charCodeAt(0));
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'gray';
}

export function DeskFileAvatar({ deskFile, size = 'medium' }: DeskFileAvatarProps): ReactNode {
  const { tones } = useTheme();
  const tone = getAvatarTone(deskFile.fileCode);
  const { diameter, textVariant } = AVATAR_SIZES[size];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor: tones[tone].soft },
      ]}
    >
      <Text variant={textVariant} weight="semibold" tone={tone} allowFontScaling={false}>
        {getDeskFileInitials(deskFile)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
