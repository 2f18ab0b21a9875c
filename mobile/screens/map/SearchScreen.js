import { Page } from '../../components/kit';

export function SearchScreen() {
  return <Page title="Search" />;
}
