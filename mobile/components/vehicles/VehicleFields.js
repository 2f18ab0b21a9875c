import { COUNTRY_CODES } from '@kerbwise/rules/countries';
import { tidyPlate } from '@kerbwise/rules/plate';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { CheckboxRow, SelectField, Stack, TextField } from '../kit';

/** The fields of a `form` from `useVehicleForm`. */
export function VehicleFields({ form: { draft, wrongFields, change, submit } }) {
  const { t } = useTranslation('vehicles');
  const format = useFormat();
  const countries = useMemo(
    () =>
      COUNTRY_CODES.map((value) => ({ value, label: format.country(value) })).sort((one, other) =>
        one.label.localeCompare(other.label, format.locale),
      ),
    [format],
  );
  const errorOf = (field) => wrongFields.includes(field) && t(`errors.${field}`);
  const tidied = tidyPlate(draft.plate);

  return (
    <Stack>
      <TextField
        label={t('fields.plate')}
        value={draft.plate}
        onChangeText={(plate) => change({ plate })}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={20}
        hint={tidied !== draft.plate && tidied && t('savedAs', { plate: tidied })}
        error={errorOf('plate')}
      />
      <SelectField
        label={t('fields.country')}
        value={draft.country}
        options={countries}
        onChange={(country) => change({ country })}
        error={errorOf('country')}
      />
      <TextField
        label={t('fields.nickname')}
        value={draft.nickname}
        onChangeText={(nickname) => change({ nickname })}
        onSubmitEditing={submit}
        maxLength={40}
        error={errorOf('nickname')}
      />
      <CheckboxRow
        icon="ev-station"
        label={t('fields.isEv')}
        value={draft.isEv}
        onChange={(isEv) => change({ isEv })}
      />
    </Stack>
  );
}
