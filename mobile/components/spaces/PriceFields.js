import { parseMoney } from '@kerbwise/rules/money';
import { hostShare } from '@kerbwise/rules/payout';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { regionOf, sellsFlat } from '../../utils/spaces/form';
import { ChoiceChips, MoneyField, Stack, SwitchRow, Text } from '../kit';

/** `nearby` is shown beside the main price. `basisPoints` is the commission, once it is known. */
export function PriceFields({ form, change, errors, basisPoints, nearby }) {
  const { t } = useTranslation('spaces');
  const format = useFormat();
  const { currency } = regionOf(form);

  function splitOf(text) {
    const minor = parseMoney(text, currency);
    if (minor === null || basisPoints === undefined) return null;
    return t('price.split', {
      pays: format.money(minor, currency),
      gets: format.money(hostShare(minor, basisPoints), currency),
    });
  }

  const amount = (name) => (
    <MoneyField
      key={name}
      label={t(`price.${name}`)}
      hint={splitOf(form[name]) ?? t(`priceHint.${name}`)}
      error={errors[name]}
      currency={currency}
      value={form[name]}
      onChangeText={(text) => change({ [name]: text })}
    />
  );

  return (
    <Stack gap="l">
      {form.type === 'event' && (
        <ChoiceChips
          hideLabel
          label={t('price.kind')}
          options={[
            { value: false, label: t('price.byTheHour') },
            { value: true, label: t('price.flat') },
          ]}
          value={form.flat}
          onChange={(flat) => change({ flat })}
        />
      )}
      {amount(sellsFlat(form) ? 'flatPriceMinor' : 'ratePerHourMinor')}
      {nearby}
      {!sellsFlat(form) && ['dailyCapMinor', 'minChargeMinor'].map(amount)}
      <SwitchRow
        icon="ev-station"
        label={t('price.ev')}
        value={form.hasEvCharging}
        onChange={(hasEvCharging) => change({ hasEvCharging })}
      />
      {form.hasEvCharging && amount('evExtraPerHourMinor')}
      {basisPoints !== undefined && (
        <Text variant="small">
          {t('price.commission', { percent: format.percent(basisPoints) })}
        </Text>
      )}
    </Stack>
  );
}
