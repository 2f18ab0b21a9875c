import { decimalText, minorPerUnit, parseMoney } from '@kerbwise/rules/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Button, Chip, Dialog, MoneyField } from '../kit';

function MaxPriceDialog({ minor, currency, onChoose, onClose }) {
  const { t } = useTranslation('map');
  const [text, setText] = useState(minor == null ? '' : decimalText(minor, currency));
  const [wrong, setWrong] = useState(false);

  function apply() {
    const read = parseMoney(text, currency);
    if (read === null && text.trim() !== '') setWrong(true);
    else onChoose(read);
  }

  const example = decimalText(12 * minorPerUnit(currency), currency);
  const footer = (
    <>
      <Button label={t('filters.apply')} onPress={apply} />
      <Button variant="plain" label={t('filters.anyPrice')} onPress={() => onChoose(null)} />
    </>
  );
  return (
    <Dialog title={t('filters.maxPrice')} onClose={onClose} footer={footer}>
      <MoneyField
        autoFocus
        selectTextOnFocus
        label={t('filters.maxPriceField')}
        currency={currency}
        value={text}
        error={wrong ? t('filters.badPrice', { example }) : undefined}
        onChangeText={setText}
        onSubmitEditing={apply}
      />
    </Dialog>
  );
}

/** The highest total, in minor units of `currency`, or null for any. */
export function MaxPriceChip({ minor, currency, onChange }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const [open, setOpen] = useState(false);
  function choose(chosen) {
    setOpen(false);
    onChange(chosen);
  }
  return (
    <>
      <Chip
        floating
        selected={minor != null}
        disabled={!currency}
        icon="cash"
        label={
          minor == null
            ? t('filters.maxPrice')
            : t('filters.maxPriceSet', { amount: format.money(minor, currency) })
        }
        onPress={() => setOpen(true)}
      />
      {open && (
        <MaxPriceDialog
          minor={minor}
          currency={currency}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
