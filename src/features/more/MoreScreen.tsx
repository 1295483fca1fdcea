import { useScrollToTop } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import DatabaseIcon from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { useSettings } from '../../data/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { MenuRow } from '../../ui/MenuRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { TabHeader } from '../../ui/screen/TabHeader';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

import { useMenuSummaries } from './useMenuSummaries';

export function MoreScreen({ navigation: { navigate } }: ScreenProps<'More'>): ReactNode {
  const { practiceName } = useSettings();
  const summaries = useMenuSummaries();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <TabHeader title="More" overline={practiceName ?? 'Your practice'} />
      <ScrollContent ref={scrollViewRef}>
        <RowGroup>
          <MenuRow
            title="Quotes"
            value={summaries?.quotes}
            icon={FileText}
            tone="blue"
            onPress={() => navigate('Quotes')}
          />
          <MenuRow
            title="Payments"
            value={summaries?.payments}
            icon={Banknote}
            tone="teal"
            onPress={() => navigate('Payments')}
          />
          <MenuRow
            title="Follow-ups"
            value={summaries?.followUps}
            icon={ListChecks}
            tone="amber"
            onPress={() => navigate('FollowUps')}
          />
          <MenuRow
            title="Call list"
            value={summaries?.calls}
            icon={Phone}
            tone="teal"
            onPress={() => navigate('CallList')}
          />
          <MenuRow
            title="Estimator"
            icon={Calculator}
            tone="violet"
            onPress={() => navigate('Estimator')}
          />
        </RowGroup>
        <Section title="Practice">
          <RowGroup>
            <MenuRow
              title="Service Catalog"
              value={summaries?.services}
              icon={BookOpen}
              onPress={() => navigate('Services')}
            />
            <MenuRow
              title="Practice Location"
              icon={MapPin}
              onPress={() => navigate('PracticeLocation')}
            />
            <MenuRow title="Settings" icon={SettingsIcon} onPress={() => navigate('Settings')} />
            <MenuRow
              title="Data"
              value={summaries?.backup}
              icon={DatabaseIcon}
              onPress={() => navigate('Data')}
            />
          </RowGroup>
        </Section>
        <View style={styles.footnote}>
          <Icon icon={ShieldCheck} size={16} />
          <Text variant="secondary" color="textMuted" style={styles.footnoteText}>
            Your records stay on this phone
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: SPACING.xs,
  },
  footnoteText: { flexShrink: 1 },
});
