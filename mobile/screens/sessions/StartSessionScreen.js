import { Page } from '../../components/kit';

export function StartSessionScreen() {
  return <Page title="StartSession" />;
}
