import { PayoutsPage } from './PayoutsPage.jsx';
import { RunPage } from './RunPage.jsx';

export default [
  { path: '/payouts', menu: 'payouts:title', Component: PayoutsPage },
  { path: '/payouts/:runId', Component: RunPage },
];
