import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { chunk } from 'remeda';

import { splitRecoveryKey, type RecoveryKey } from '../../domain/backup/recoveryKey';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/sheet/Sheet';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

interface RecoveryKeySheetProps {
  recoveryKey: RecoveryKey;
  continueLabel: string;
  onContinue: () => void;
  onClose: () => void;
}

export function RecoveryKeySheet({
  recoveryKey,
  continueLabel,
  onContinue,
  onClose,
}: RecoveryKeySheetProps): ReactNode {
  const groups = splitRecoveryKey(recoveryKey);
  const lines = chunk(groups, useIsNarrowLayout() ? 2 : 3);
  // A screen reader would pronounce an unspaced group as a word.
  const spelledKey = groups.map((group) => [...group].join(' ')).join(', ');

  return (
    <Sheet
      title="Your recovery key"
      subtitle="Your backups are locked with this key. Write it down and keep it away from this phone."
      onClose={onClose}
      footer={<Button label={continueLabel} onPress={onContinue} />}
    >
      <Card accessible aria-label={`Key: ${spelledKey}`} variant="hero" style={styles.card}>
        {lines.map((line, lineIndex) => (
          <View key={lineIndex} style={styles.line}>
            {line.map((group, groupIndex) => (
              <Text key={groupIndex} variant="title" color="onHero" isTabular style={styles.group}>
                {group}
              </Text>
            ))}
          </View>
        ))}
      </Card>
      <Banner
        kind="warning"
        message="If this phone is lost, only this key can open your backups. Nobody can reset it."
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xxl },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.md },
  group: { minWidth: 92, letterSpacing: 1.5, textAlign: 'center' },
});
