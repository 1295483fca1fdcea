import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumBy } from 'remeda';

import { resolveChair, type ChairList } from '../../domain/availability/chairs';
import { Chip } from '../../ui/Chip';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/theme/metrics';
import { ValueRow } from '../../ui/ValueRow';

// The most that a segmented control shows untruncated at a screen width of 320 points.
const MAX_SEGMENT_COUNT = 3;
const MAX_SEGMENT_CHARACTER_COUNT = 21;

interface ChairChoiceRowProps {
  chairs: ChairList;
  chairId: string | null;
  onChange: (chairId: string) => void;
}

export function ChairChoiceRow({ chairs, chairId, onChange }: ChairChoiceRowProps): ReactNode {
  const selectedId = resolveChair(chairs, chairId).id;
  const canUseSegments =
    chairs.length <= MAX_SEGMENT_COUNT &&
    sumBy(chairs, ({ name }) => name.length) <= MAX_SEGMENT_CHARACTER_COUNT;

  return (
    <ValueRow label="Chair">
      {canUseSegments ? (
        <SegmentedControl
          options={chairs.map(({ id }) => id)}
          value={selectedId}
          getLabel={(id) => resolveChair(chairs, id).name}
          onChange={onChange}
        />
      ) : (
        <View style={styles.chips}>
          {chairs.map(({ id, name }) => (
            <View key={id} style={styles.chip}>
              <Chip label={name} isSelected={id === selectedId} onPress={() => onChange(id)} />
            </View>
          ))}
        </View>
      )}
    </ValueRow>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  // The padding contains the chip's hitSlop.
  chip: { maxWidth: '100%', paddingVertical: SPACING.xs },
});
