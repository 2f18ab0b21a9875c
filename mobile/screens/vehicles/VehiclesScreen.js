import { Page } from '../../components/kit';

export function VehiclesScreen() {
  return <Page title="Vehicles" />;
}
