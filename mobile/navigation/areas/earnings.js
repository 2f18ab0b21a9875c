import { BankAccountScreen } from '../../screens/earnings/BankAccountScreen';
import { EarningsScreen } from '../../screens/earnings/EarningsScreen';
import { PayoutScreen } from '../../screens/earnings/PayoutScreen';

export default [
  { name: 'Earnings', component: EarningsScreen, path: 'earnings' },
  { name: 'Payout', component: PayoutScreen, path: 'payouts/:payoutId' },
  { name: 'AccruedEarnings', component: PayoutScreen, path: 'earnings/:currency' },
  { name: 'BankAccount', component: BankAccountScreen, path: 'bank-account' },
];
