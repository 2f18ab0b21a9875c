import { ClimateScreen } from '../../screens/climate/ClimateScreen';

export default [{ name: 'Climate', component: ClimateScreen, path: 'climate' }];
