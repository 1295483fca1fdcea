import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/screen/Screen';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { SPACING } from '../ui/theme/metrics';
import { useAnnouncement } from '../ui/useAnnouncement';

interface ErrorLayoutProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Full-width buttons. */
  children: ReactNode;
}

export function ErrorLayout({ children, ...content }: ErrorLayoutProps): ReactNode {
  useAnnouncement(content.title);
  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <EmptyState tone="amber" {...content} />
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingBottom: 64,
  },
});
