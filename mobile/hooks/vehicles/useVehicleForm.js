import { COUNTRIES } from '@kerbwise/rules/countries';
import { tidyPlate } from '@kerbwise/rules/plate';
import { vehicleSchema } from '@kerbwise/rules/vehicle';
import { useState } from 'react';
import { phoneRegion } from '../../utils/i18n';
import { useSaveVehicle, useVehicles } from './useVehicles';

/** The draft of a new or saved `vehicle`. `nearCountry` is the guess for a first car's country. */
export function useVehicleForm({ vehicle, nearCountry, onSaved }) {
  const save = useSaveVehicle();
  const lastCountry = useVehicles().data?.at(-1)?.country;
  const [changes, setChanges] = useState({});
  const [tried, setTried] = useState(false);

  const country = [lastCountry, nearCountry, phoneRegion].find((code) => code in COUNTRIES);
  const initial = {
    plate: '',
    country,
    isEv: false,
    ...vehicle,
    nickname: vehicle?.nickname ?? '',
  };
  const draft = { ...initial, ...changes };
  const { data, error } = vehicleSchema.safeParse({ ...draft, plate: tidyPlate(draft.plate) });

  return {
    draft,
    dirty: Object.keys(changes).some((field) => changes[field] !== initial[field]),
    wrongFields: tried && error ? error.issues.map(({ path }) => path[0]) : [],
    saving: save.isPending,
    error: save.error,
    change(fields) {
      setChanges((before) => ({ ...before, ...fields }));
      if (save.isError) save.reset();
    },
    submit() {
      setTried(true);
      if (data && !save.isPending)
        save.mutate({ id: vehicle?.id, ...data }, { onSuccess: onSaved });
    },
  };
}
