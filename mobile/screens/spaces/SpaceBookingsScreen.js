import { Page } from '../../components/kit';

export function SpaceBookingsScreen() {
  return <Page title="SpaceBookings" />;
}
