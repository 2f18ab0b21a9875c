import { Page } from '../../components/kit';

export function PayoutScreen() {
  return <Page title="Payout" />;
}
