import { ReportsPage } from './ReportsPage.jsx';
import { ReviewPage } from './ReviewPage.jsx';

export default [
  { path: '/spaces', menu: 'spaces:review.title', Component: ReviewPage },
  { path: '/reports', menu: 'spaces:reports.title', Component: ReportsPage },
];
