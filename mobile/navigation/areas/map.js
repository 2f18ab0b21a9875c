import { CountryCoverageScreen } from '../../screens/map/CountryCoverageScreen';
import { CoverageScreen } from '../../screens/map/CoverageScreen';
import { MapScreen } from '../../screens/map/MapScreen';
import { SearchScreen } from '../../screens/map/SearchScreen';
import { jsonParam } from '../../utils/map/jsonParam';

export default [
  { name: 'Map', component: MapScreen, path: '', tab: true, ...jsonParam('focus') },
  {
    name: 'Search',
    component: SearchScreen,
    path: 'search',
    ...jsonParam('near', { durationMinutes: Number }),
  },
  { name: 'Coverage', component: CoverageScreen, path: 'coverage' },
  { name: 'CountryCoverage', component: CountryCoverageScreen, path: 'coverage/:countryCode' },
];
