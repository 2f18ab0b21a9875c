import { ParkingDetailScreen } from '../../screens/parking/ParkingDetailScreen';
import { jsonParam } from '../../utils/map/jsonParam';

export default [
  {
    name: 'ParkingDetail',
    component: ParkingDetailScreen,
    path: 'places/:locationId',
    ...jsonParam('from', { durationMinutes: Number }),
  },
];
