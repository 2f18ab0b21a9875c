import { Page } from '../../components/kit';

export function ClimateScreen() {
  return <Page title="Climate" />;
}
