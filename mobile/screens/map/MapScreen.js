import { Page } from '../../components/kit';

export function MapScreen() {
  return <Page title="Map" />;
}
