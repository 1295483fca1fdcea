import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { FollowUpRow } from '../../components/FollowUpRow';
import { useRecords } from '../../data/hooks';
import { listOpenFollowUps } from '../../data/queries/followUpQueries';
import type { StackNavigation } from '../../navigation/routes';
import { useRecordNavigation } from '../../navigation/useRecordNavigation';
import { RowGroup } from '../../ui/RowGroup';

import { PreviewSection } from './PreviewSection';

const MAX_ROW_COUNT = 5;

export function FollowUpsSection(): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const { openFollowUp } = useRecordNavigation();
  const records = useRecords();
  const followUps = useMemo(() => listOpenFollowUps(records), [records]);

  return (
    <PreviewSection
      title="Pending follow-ups"
      totalCount={followUps.length}
      onSeeAll={() => navigate('FollowUps')}
    >
      <RowGroup isAnimated>
        {followUps.slice(0, MAX_ROW_COUNT).map((followUp) => (
          <FollowUpRow key={followUp.id} followUp={followUp} onPress={openFollowUp} />
        ))}
      </RowGroup>
    </PreviewSection>
  );
}
