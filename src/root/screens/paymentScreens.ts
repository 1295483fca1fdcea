import { DaySheetScreen } from '../../features/payments/DaySheetScreen';
import { PaymentEditorScreen } from '../../features/payments/PaymentEditorScreen';
import { PaymentsScreen } from '../../features/payments/PaymentsScreen';
import type { PaymentParams } from '../../navigation/params/paymentParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const paymentScreens: ScreenRegistry<keyof PaymentParams> = {
  Payments: { component: PaymentsScreen },
  PaymentEditor: { component: PaymentEditorScreen, isEditor: true },
  DaySheet: { component: DaySheetScreen },
};
