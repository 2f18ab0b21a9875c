import { MINUTE_MS } from '@kerbwise/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceChips,
  DateTimeField,
  Dialog,
  ErrorNote,
  Figures,
  LoadingState,
} from '../../components/kit';
import { useNotices } from '../../context/NoticeContext';
import { useExtend } from '../../hooks/sessions/useExtend';
import { useFormat } from '../../hooks/useFormat';

const USUAL_MINUTES = [15, 30, 60, 120];

/** The new ends to offer: the usual steps that fit, and the latest if it cuts them short. */
function endOptions(endMs, latestMs, label) {
  const steps = USUAL_MINUTES.map((minutes) => Math.min(endMs + minutes * MINUTE_MS, latestMs));
  return [...new Set(steps)].map((value) => ({
    value,
    label: label(Math.ceil((value - endMs) / MINUTE_MS)),
  }));
}

export function ExtendDialog({ session, onClose }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { toast } = useNotices();
  const { id, currency, place } = session;
  // Fixed on opening, so that trying again asks for the same end.
  const [oldEndMs] = useState(Date.parse(session.plannedEnd));
  const options = endOptions(
    oldEndMs,
    Date.parse(session.latestEnd),
    (minutes) => `+${format.duration(minutes)}`,
  );
  const [{ endMs, picking }, setChoice] = useState({
    endMs: (options[1] ?? options[0]).value,
    picking: false,
  });
  const later = endMs > oldEndMs;
  const { quote, extension } = useExtend(id, endMs, later);
  const time = format.moment(endMs, place.timezone);
  const refusal = later && (quote.error ?? quote.data?.refusal);

  function choose(choice) {
    extension.reset();
    setChoice(choice);
  }

  function onSuccess() {
    toast(t('extend.done', { time }));
    onClose();
  }

  const footer = (
    <>
      <ErrorNote
        error={refusal || extension.error}
        namespace="sessions"
        title={t('extend.unchanged', { time: format.moment(session.plannedEnd, place.timezone) })}
      />
      <Button
        label={t('extend.confirm', { time })}
        busy={extension.isPending}
        disabled={!later || !quote.data || quote.isPlaceholderData || Boolean(refusal)}
        onPress={() => extension.mutate(undefined, { onSuccess })}
      />
    </>
  );

  return (
    <Dialog title={t('extend.title')} onClose={onClose} footer={footer}>
      <ChoiceChips
        hideLabel
        label={t('extend.title')}
        value={picking ? 'pick' : endMs}
        options={[...options, { value: 'pick', label: t('start.pickTime') }]}
        disabled={extension.isPending}
        onChange={(value) =>
          choose(value === 'pick' ? { endMs, picking: true } : { endMs: value, picking: false })
        }
      />
      {picking && (
        <DateTimeField
          label={t('start.leave')}
          value={endMs}
          from={oldEndMs}
          timezone={place.timezone}
          disabled={extension.isPending}
          onChange={(ms) => choose({ endMs: ms, picking })}
          error={!later && t('extend.notLater')}
        />
      )}
      {quote.isLoading && <LoadingState />}
      {later && !refusal && quote.data && (
        <Figures
          figures={[
            {
              label: t('extend.extra'),
              value: `+${format.money(quote.data.extraMinor, currency)}`,
            },
            { label: t('extend.newTotal'), value: format.money(quote.data.totalMinor, currency) },
          ]}
        />
      )}
    </Dialog>
  );
}
