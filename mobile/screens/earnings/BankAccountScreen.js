import { Page } from '../../components/kit';

export function BankAccountScreen() {
  return <Page title="BankAccount" />;
}
