import { Page } from '../../components/kit';

export function HostScreen() {
  return <Page title="Host" />;
}
