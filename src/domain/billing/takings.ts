import { sumMoney, ZERO_MONEY, type Money } from '../money';
import { PAYMENT_METHODS, type Payment, type PaymentMethod } from '../schemas/payment';

interface MethodTotal {
  method: PaymentMethod;
  total: Money;
}

export function sumPayments(payments: readonly Payment[]): Money {
  return sumMoney(payments.map(({ amount }) => amount));
}

/** Returns one total per method. `Other` is omitted while its total is 0. */
export function sumPaymentsByMethod(payments: readonly Payment[]): MethodTotal[] {
  return PAYMENT_METHODS.map((method) => ({
    method,
    total: sumPayments(payments.filter((payment) => payment.method === method)),
  })).filter(({ method, total }) => method !== 'Other' || total !== ZERO_MONEY);
}
