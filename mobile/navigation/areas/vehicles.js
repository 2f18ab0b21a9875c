import { VehiclesScreen } from '../../screens/vehicles/VehiclesScreen';

export default [{ name: 'Vehicles', component: VehiclesScreen, path: 'vehicles' }];
