import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Wallet from 'lucide-react-native/icons/wallet';

import type { PaymentMethod } from '../../domain/schemas/payment';
import type { ToneName } from '../../ui/theme/colors';

export const PAYMENT_METHOD_STYLES: Record<PaymentMethod, { icon: LucideIcon; tone: ToneName }> = {
  Cash: { icon: Banknote, tone: 'teal' },
  'Card terminal': { icon: CreditCard, tone: 'blue' },
  Transfer: { icon: ArrowLeftRight, tone: 'violet' },
  Other: { icon: Wallet, tone: 'amber' },
};
