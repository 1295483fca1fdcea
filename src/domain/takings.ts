import { sumMoney, type Money } from './money';
import type { Payment } from './schemas/payment';

export function sumPayments(payments: readonly Payment[]): Money {
  return sumMoney(payments.map(({ amount }) => amount));
}
