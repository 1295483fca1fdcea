import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../data/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useExternalApps } from '../../ui/useExternalApps';

import { AddressSheet } from './AddressSheet';
import { MapIllustration } from './MapIllustration';

export function PracticeLocationScreen(): ReactNode {
  const { practiceName, practiceAddress } = useSettings();
  const { openMaps } = useExternalApps();
  const [isEditing, setIsEditing] = useState(false);
  const hasAddress = practiceAddress !== '';

  return (
    <Screen>
      <StackHeader title="Practice Location" />
      <ScrollContent>
        <Card style={styles.card}>
          <MapIllustration tone={hasAddress ? 'teal' : 'gray'} />
          <View style={styles.texts}>
            <Text role="heading" variant="title">
              {hasAddress ? (practiceName ?? 'Your practice') : 'No address yet'}
            </Text>
            <Text color="textMuted" selectable={hasAddress}>
              {hasAddress ? practiceAddress : 'Keep it at hand for callers who ask.'}
            </Text>
          </View>
        </Card>
        <Button
          label="Open in maps"
          icon={Navigation}
          variant={hasAddress ? 'primary' : 'secondary'}
          isDisabled={!hasAddress}
          onPress={() => openMaps(practiceAddress)}
        />
        <Button
          label={hasAddress ? 'Edit address' : 'Add address'}
          icon={hasAddress ? Pencil : Plus}
          variant={hasAddress ? 'secondary' : 'primary'}
          onPress={() => setIsEditing(true)}
        />
      </ScrollContent>
      {isEditing && <AddressSheet onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  texts: { gap: SPACING.xs, padding: SPACING.lg },
});
