import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../ui/SectionHeader';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme/metrics';

interface SearchGroupHeaderProps {
  title: string;
  isFirst: boolean;
  hasMore: boolean;
  onSeeMore: () => void;
}

export function SearchGroupHeader({
  title,
  isFirst,
  hasMore,
  onSeeMore,
}: SearchGroupHeaderProps): ReactNode {
  return (
    <View style={!isFirst && styles.laterHeader}>
      <SectionHeader
        title={title}
        trailing={
          hasMore && (
            <TextButton
              label="See more"
              accessibilityLabel={`See more ${title.toLowerCase()}`}
              onPress={onSeeMore}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ laterHeader: { paddingTop: SPACING.md } });
