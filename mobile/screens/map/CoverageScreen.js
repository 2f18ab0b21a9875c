import { Page } from '../../components/kit';

export function CoverageScreen() {
  return <Page title="Coverage" />;
}
