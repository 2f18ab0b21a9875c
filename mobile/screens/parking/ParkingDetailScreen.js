import { Page } from '../../components/kit';

export function ParkingDetailScreen() {
  return <Page title="ParkingDetail" />;
}
