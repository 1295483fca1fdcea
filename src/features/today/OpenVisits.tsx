import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { DayOverview } from '../../data/queries/todayQueries';
import type { Appointment } from '../../domain/schemas/appointment';
import type { StackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useFormatters } from '../../ui/FormattersContext';
import { RowGroup } from '../../ui/RowGroup';

import { OpenVisitRow } from './OpenVisitRow';
import { PreviewSection } from './PreviewSection';
import { useCheckOutSheet } from './useCheckOutSheet';

const MAX_CURRENT_ROW_COUNT = 6;
const MAX_UNRESOLVED_ROW_COUNT = 3;

export function OpenVisits({
  current,
  unresolved,
}: Pick<DayOverview, 'current' | 'unresolved'>): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const { formatNumber } = useFormatters();
  const { checkOutSheet, openCheckOutSheet } = useCheckOutSheet();

  const renderRow = (appointment: Appointment): ReactNode => (
    <OpenVisitRow key={appointment.id} appointment={appointment} onCheckOut={openCheckOutSheet} />
  );

  return (
    <>
      {current.length > 0 && (
        <RowGroup isAnimated>
          {current.slice(0, MAX_CURRENT_ROW_COUNT).map(renderRow)}
          {current.length > MAX_CURRENT_ROW_COUNT && (
            <Button
              label={`See all ${formatNumber(current.length)} visits`}
              variant="plain"
              onPress={() => navigate('AppointmentList', { group: 'current' })}
            />
          )}
        </RowGroup>
      )}
      <PreviewSection
        title="Still open"
        totalCount={unresolved.length}
        onSeeAll={() => navigate('AppointmentList', { group: 'unresolved' })}
      >
        <RowGroup isAnimated>
          {unresolved.slice(0, MAX_UNRESOLVED_ROW_COUNT).map(renderRow)}
        </RowGroup>
      </PreviewSection>
      {checkOutSheet}
    </>
  );
}
