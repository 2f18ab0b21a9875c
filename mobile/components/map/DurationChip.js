import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { readDuration } from '../../utils/map/duration';
import { Button, Chip, ChoiceChips, Dialog, Stack, Text, TextField } from '../kit';

const USUAL_MINUTES = [15, 30, 60, 90, 120, 180, 240, 480, 1440];

function DurationDialog({ minutes, onChoose, onClose }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const [typed, setTyped] = useState({
    hours: String(Math.floor(minutes / 60)),
    minutes: String(minutes % 60),
  });
  const [wrong, setWrong] = useState(false);

  function apply() {
    const read = readDuration(typed);
    if (read) onChoose(read);
    else setWrong(true);
  }

  return (
    <Dialog
      title={t('filters.durationTitle')}
      onClose={onClose}
      footer={<Button label={t('filters.apply')} onPress={apply} />}
    >
      <ChoiceChips
        hideLabel
        label={t('filters.duration')}
        value={readDuration(typed)}
        options={USUAL_MINUTES.map((value) => ({ value, label: format.duration(value) }))}
        onChange={onChoose}
      />
      <Stack row>
        {['hours', 'minutes'].map((unit) => (
          <TextField
            key={unit}
            label={t(`filters.${unit}`)}
            value={typed[unit]}
            inputMode="numeric"
            maxLength={4}
            selectTextOnFocus
            style={{ flex: 1 }}
            onChangeText={(text) => setTyped({ ...typed, [unit]: text })}
            onSubmitEditing={apply}
          />
        ))}
      </Stack>
      {wrong && (
        <Text role="alert" variant="small" color="red">
          {t('filters.badDuration')}
        </Text>
      )}
    </Dialog>
  );
}

export const DurationChip = memo(function DurationChip({ minutes, onChange, floating }) {
  const { t } = useTranslation('map');
  const label = useFormat().duration(minutes);
  const [open, setOpen] = useState(false);
  function choose(chosen) {
    setOpen(false);
    onChange(chosen);
  }
  return (
    <>
      <Chip
        floating={floating}
        icon="timer-outline"
        label={label}
        aria-label={`${t('filters.duration')}: ${label}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DurationDialog minutes={minutes} onChoose={choose} onClose={() => setOpen(false)} />
      )}
    </>
  );
});
