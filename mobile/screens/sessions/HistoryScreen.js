import { Page } from '../../components/kit';

export function HistoryScreen() {
  return <Page title="History" />;
}
