import { Page } from '../../components/kit';

export function ReportProblemScreen() {
  return <Page title="ReportProblem" />;
}
