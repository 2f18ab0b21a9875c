import { Page } from '../../components/kit';

export function EarningsScreen() {
  return <Page title="Earnings" />;
}
