import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { PaymentRow } from '../../components/billing/PaymentRow';
import { useRecords } from '../../data/hooks';
import { listDeskFilePayments } from '../../data/queries/listDeskFilePayments';
import { hasLoaded } from '../../data/records/Records';
import type { LocalDate } from '../../domain/localDate';
import type { StackNavigation } from '../../navigation/routes';
import { MenuRow } from '../../ui/MenuRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/SkeletonRows';

interface VisitPaymentsProps {
  deskFileId: string;
  date: LocalDate;
}

/** A payment has no link to a visit, so this lists the desk file's payments of the visit's date. */
export function VisitPayments({ deskFileId, date }: VisitPaymentsProps): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const records = useRecords();
  if (!hasLoaded(records, 'history')) return <SkeletonRows rowCount={1} />;

  return (
    <Section title="Payments that day">
      <RowGroup>
        {listDeskFilePayments(records, deskFileId, date).map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            isDeskFileHidden
            onPress={(paymentId) => navigate('PaymentEditor', { paymentId })}
          />
        ))}
        <MenuRow
          title="Add payment"
          icon={Plus}
          onPress={() => navigate('PaymentEditor', { deskFileId })}
        />
      </RowGroup>
    </Section>
  );
}
