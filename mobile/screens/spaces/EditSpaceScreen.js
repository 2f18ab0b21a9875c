import { Page } from '../../components/kit';

export function EditSpaceScreen() {
  return <Page title="EditSpace" />;
}
