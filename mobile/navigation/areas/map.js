import { CoverageScreen } from '../../screens/map/CoverageScreen';
import { MapScreen } from '../../screens/map/MapScreen';
import { SearchScreen } from '../../screens/map/SearchScreen';

export default [
  {
    name: 'Map',
    component: MapScreen,
    path: '',
    tab: true,
    parse: { focus: JSON.parse },
    stringify: { focus: JSON.stringify },
  },
  { name: 'Search', component: SearchScreen, path: 'search' },
  { name: 'Coverage', component: CoverageScreen, path: 'coverage' },
];
