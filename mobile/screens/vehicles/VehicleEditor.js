import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorNote, Stack, Text } from '../../components/kit';
import { VehicleFields } from '../../components/vehicles/VehicleFields';
import { useNotices } from '../../context/NoticeContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useVehicleForm } from '../../hooks/vehicles/useVehicleForm';
import { useDeleteVehicle } from '../../hooks/vehicles/useVehicles';

/** Adds a car, or changes `vehicle`, in place on a page. `onDone` gets the saved car, if any. */
export function VehicleEditor({ vehicle, nearCountry, onDone, cancellable = true }) {
  const { t } = useTranslation('vehicles');
  const { confirm } = useNotices();
  const form = useVehicleForm({ vehicle, nearCountry, onSaved: onDone });
  const removal = useDeleteVehicle();
  useDiscardGuard(form.dirty);

  async function remove() {
    const agreed = await confirm({
      title: t('delete.title', { plate: vehicle.plate }),
      message: t('delete.message'),
      confirmLabel: t('actions.delete'),
      destructive: true,
    });
    if (agreed) removal.mutate(vehicle.id, { onSuccess: () => onDone() });
  }

  return (
    <Card>
      <Text variant="strong" role="heading" aria-level={2}>
        {t(vehicle ? 'edit' : 'add')}
      </Text>
      <VehicleFields form={form} />
      <ErrorNote error={form.error ?? removal.error} namespace="vehicles" />
      <Stack gap="xs">
        <Button label={t('save')} busy={form.saving} onPress={form.submit} />
        {cancellable && <Button variant="plain" label={t('actions.cancel')} onPress={onDone} />}
        {vehicle && (
          <Button
            variant="destructive"
            label={t('delete.button')}
            busy={removal.isPending}
            onPress={remove}
          />
        )}
      </Stack>
    </Card>
  );
}
