import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';

import { SheetScrollView } from './SheetScrollView';

export interface SheetProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  /** Fills the screen and adds no scroll view or margins, for a Toolbar above a VirtualList. */
  isFullHeight?: boolean;
  /** Prevents the user from closing the sheet, while work is in progress. */
  isLocked?: boolean;
  /** Set it to false if `onClose` may leave the sheet mounted: a drag has already hidden it. */
  isDraggable?: boolean;
  /** Keeps the current toast, for a sheet that opens as a result of the action that it reports. */
  isToastKept?: boolean;
  /** Unmounts the sheet. */
  onClose: () => void;
}

export function SheetContent({
  title,
  subtitle,
  children,
  footer,
  isFullHeight,
  isLocked,
  onClose,
}: SheetProps): ReactNode {
  const header = (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        {!isLocked && (
          <IconButton
            icon={X}
            variant="muted"
            accessibilityLabel="Close"
            onPress={onClose}
            style={styles.closeButton}
          />
        )}
      </View>
      {Boolean(subtitle) && (
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
      )}
    </View>
  );

  return (
    <>
      {isFullHeight ? (
        <>
          {header}
          {children}
        </>
      ) : (
        <SheetScrollView>
          {header}
          {Boolean(children) && <View style={styles.block}>{children}</View>}
        </SheetScrollView>
      )}
      {Boolean(footer) && <View style={[styles.block, styles.footer]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1 },
  closeButton: { marginVertical: -SPACING.sm, marginRight: -SPACING.md },
  footer: { paddingTop: SPACING.sm },
  block: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.md,
  },
});
