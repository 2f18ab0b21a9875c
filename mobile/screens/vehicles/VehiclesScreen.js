import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  Icon,
  Page,
  QueryState,
  Stack,
  Text,
} from '../../components/kit';
import { Plate } from '../../components/vehicles/Plate';
import { useVehicles } from '../../hooks/vehicles/useVehicles';
import { VehicleEditor } from './VehicleEditor';

function VehicleCard({ vehicle: { plate, country, nickname, isEv }, onPress }) {
  const { t } = useTranslation('vehicles');
  return (
    <Card onPress={onPress} accessibilityHint={t('edit')}>
      <Stack row>
        <Stack grow gap="s">
          <Stack row wrap>
            <Plate plate={plate} country={country} />
            {isEv && <Badge tone="brand" icon="ev-station" label={t('ev')} />}
          </Stack>
          {Boolean(nickname) && <Text color="secondary">{nickname}</Text>}
        </Stack>
        <Icon name="pencil-outline" />
      </Stack>
    </Card>
  );
}

export function VehiclesScreen() {
  const { t } = useTranslation('vehicles');
  const vehicles = useVehicles();
  // `{vehicle}` while one is edited, and `{}` while one is added.
  const [editing, setEditing] = useState(null);
  const add = vehicles.data && !editing && (
    <Button icon="plus" label={t('add')} onPress={() => setEditing({})} />
  );

  function content(list) {
    if (editing) return <VehicleEditor vehicle={editing.vehicle} onDone={() => setEditing(null)} />;
    if (list.length === 0)
      return (
        <EmptyState icon="car-outline" title={t('empty.title')} message={t('empty.message')} />
      );
    return list.map((vehicle) => (
      <VehicleCard key={vehicle.id} vehicle={vehicle} onPress={() => setEditing({ vehicle })} />
    ));
  }

  return (
    <Page grey title={t('title')} footer={add} onRefresh={vehicles.refetch}>
      <QueryState query={vehicles}>{content}</QueryState>
    </Page>
  );
}
