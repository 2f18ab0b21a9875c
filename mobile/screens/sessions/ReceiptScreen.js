import { Page } from '../../components/kit';

export function ReceiptScreen() {
  return <Page title="Receipt" />;
}
