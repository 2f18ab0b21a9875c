import { Page } from '../../components/kit';

export function ParkingScreen() {
  return <Page title="Parking" />;
}
