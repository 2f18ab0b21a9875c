import { LateStopsPage } from './LateStopsPage.jsx';
import { SessionPage } from './SessionPage.jsx';
import { SessionsPage } from './SessionsPage.jsx';

export default [
  { path: '/sessions', menu: 'sessions:search.title', Component: SessionsPage },
  { path: '/sessions/:id', Component: SessionPage },
  { path: '/late-stops', menu: 'sessions:late.title', Component: LateStopsPage },
];
