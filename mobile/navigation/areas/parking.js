import { ParkingDetailScreen } from '../../screens/parking/ParkingDetailScreen';

export default [
  {
    name: 'ParkingDetail',
    component: ParkingDetailScreen,
    path: 'places/:locationId',
    parse: { durationMinutes: Number },
  },
];
