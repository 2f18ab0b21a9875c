import { SourcePage } from './SourcePage.jsx';
import { SourcesPage } from './SourcesPage.jsx';

export default [
  { path: '/sources', menu: 'sources:title', Component: SourcesPage },
  { path: '/sources/:id', Component: SourcePage },
];
