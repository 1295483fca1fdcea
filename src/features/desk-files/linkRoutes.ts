import type { DeskFileLinks } from '../../data/queries/deskFileLinks';
import type { RouteName } from '../../navigation/routes';

/** Each route accepts a `deskFileId` parameter. Plans have no list that filters by desk file. */
export const LINK_ROUTES = {
  appointments: { editorRoute: 'AppointmentEditor', listRoute: 'AppointmentList' },
  plans: { editorRoute: 'PlanEditor', listRoute: null },
  quotes: { editorRoute: 'QuoteEditor', listRoute: 'Quotes' },
  payments: { editorRoute: 'PaymentEditor', listRoute: 'Payments' },
  followUps: { editorRoute: 'FollowUpEditor', listRoute: 'FollowUps' },
} as const satisfies Record<keyof DeskFileLinks, Record<string, RouteName | null>>;
