import { ClimatePage } from './ClimatePage.jsx';
import { GreenPage } from './GreenPage.jsx';

export default [
  { path: '/climate', menu: 'climate:title', Component: ClimatePage },
  { path: '/green', menu: 'climate:green.title', Component: GreenPage },
];
