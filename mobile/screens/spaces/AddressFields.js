import { SPACE_LIMITS } from '@kerbwise/rules/space';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, ErrorNote, Field, Row, Rows, Stack, Text, TextField } from '../../components/kit';
import { formPart } from '../../components/spaces/formPart';
import { PinPreview } from '../../components/spaces/PinPreview';
import { usePosition } from '../../context/PositionContext';
import { usePlaceSearch } from '../../hooks/map/usePlaceSearch';
import { addressAfterChoosing } from '../../utils/spaces/form';
import { PinChooser } from './PinChooser';

const SUGGESTIONS = 4;

function Fields({ form: { address, pin }, change, errors }) {
  const { t } = useTranslation('spaces');
  const { position } = usePosition();
  const [typing, setTyping] = useState(false);
  const [choosing, setChoosing] = useState(null);
  const { results, searching, error } = usePlaceSearch(typing ? address : '', pin ?? position);

  function choosePin(near) {
    Keyboard.dismiss();
    setChoosing({ near });
  }

  function follow(place) {
    change({ address: addressAfterChoosing(address, place) });
    choosePin(place);
  }

  function setPin({ lat, lng, timezone, currency, address: found }) {
    change({ pin: { lat, lng, timezone, currency }, address: address.trim() ? address : found });
    setChoosing(null);
    setTyping(false);
  }

  return (
    <Stack>
      <TextField
        icon="magnify"
        label={t('inputs.address')}
        hint={t('hints.address')}
        error={errors.address}
        autoComplete="street-address"
        autoCorrect={false}
        maxLength={SPACE_LIMITS.address}
        value={address}
        onChangeText={(text) => {
          setTyping(text.trim() !== '');
          change({ address: text });
        }}
        onSubmitEditing={() => results[0] && follow(results[0])}
      />
      {results.length > 0 && (
        <Rows>
          {results.slice(0, SUGGESTIONS).map((place, index) => (
            <Row
              key={index}
              icon="map-marker-outline"
              label={place.name}
              detail={place.address}
              onPress={() => follow(place)}
            />
          ))}
        </Rows>
      )}
      {typing && !searching && !error && results.length === 0 && (
        <Text variant="small">{t('pin.noMatch')}</Text>
      )}
      <ErrorNote error={error} />
      {pin ? (
        <PinPreview pin={pin} onPress={() => choosePin(pin)} />
      ) : (
        <Field error={errors.pin}>
          <Button
            variant="secondary"
            icon="crosshairs"
            label={t('pin.place')}
            onPress={() => choosePin(results[0] ?? position)}
          />
        </Field>
      )}
      {choosing && (
        <PinChooser near={choosing.near} onChoose={setPin} onClose={() => setChoosing(null)} />
      )}
    </Stack>
  );
}

export const AddressFields = formPart(Fields, ['address', 'pin']);
