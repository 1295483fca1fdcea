import { DaySheetScreen } from '../../features/payments/DaySheetScreen';
import { PaymentEditorScreen } from '../../features/payments/PaymentEditorScreen';
import { PaymentsScreen } from '../../features/payments/PaymentsScreen';
import { ReceiptScreen } from '../../features/payments/ReceiptScreen';
import type { PaymentParams } from '../../navigation/params/paymentParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const paymentScreens: ScreenRegistry<keyof PaymentParams> = {
  Payments: { component: PaymentsScreen },
  PaymentEditor: { component: PaymentEditorScreen, isEditor: true },
  Receipt: { component: ReceiptScreen },
  DaySheet: { component: DaySheetScreen },
};
