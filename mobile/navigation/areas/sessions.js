import { HistoryScreen } from '../../screens/sessions/HistoryScreen';
import { ParkingScreen } from '../../screens/sessions/ParkingScreen';
import { ReceiptScreen } from '../../screens/sessions/ReceiptScreen';
import { StartSessionScreen } from '../../screens/sessions/StartSessionScreen';

export default [
  { name: 'Parking', component: ParkingScreen, path: 'parking', tab: true },
  {
    name: 'StartSession',
    component: StartSessionScreen,
    path: 'places/:locationId/park/:offerId',
    parse: { durationMinutes: Number },
  },
  { name: 'Receipt', component: ReceiptScreen, path: 'receipts/:sessionId' },
  { name: 'History', component: HistoryScreen, path: 'history' },
];
