import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/kit';
import { VehicleEditor } from '../vehicles/VehicleEditor';

/** The `value` while a car is being added. */
export const NEW_VEHICLE = 'new';

/** Picks a saved car by its id, or adds one in place. `onChange` gets nothing if that is given up. */
export function VehicleChoice({ vehicles, parkedIds, value, onChange, nearCountry }) {
  const { t } = useTranslation('sessions');
  const options = vehicles.map(({ id, plate, nickname, isEv }) => ({
    value: id,
    icon: isEv ? 'car-electric-outline' : 'car-outline',
    label: [plate, nickname, parkedIds.includes(id) && t('states.running')]
      .filter(Boolean)
      .join(' · '),
  }));
  return (
    <>
      {vehicles.length > 0 && (
        <ChoiceChips
          label={t('start.vehicle')}
          value={value}
          options={[...options, { value: NEW_VEHICLE, icon: 'plus', label: t('vehicles:add') }]}
          onChange={onChange}
        />
      )}
      {value === NEW_VEHICLE && (
        <VehicleEditor
          nearCountry={nearCountry}
          cancellable={vehicles.length > 0}
          onDone={(saved) => onChange(saved?.id)}
        />
      )}
    </>
  );
}
