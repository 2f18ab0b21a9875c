import { ActionLogPage } from './ActionLogPage.jsx';

export default [{ path: '/actions', menu: 'account:log.title', Component: ActionLogPage }];
