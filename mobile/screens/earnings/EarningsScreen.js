import { payoutStatus } from '@kerbwise/rules/payout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NextPayoutCard } from '../../components/earnings/NextPayoutCard';
import { PayoutNote } from '../../components/earnings/PayoutNote';
import { PayoutsSection } from '../../components/earnings/PayoutsSection';
import { SpacesSection } from '../../components/earnings/SpacesSection';
import { WeeksSection } from '../../components/earnings/WeeksSection';
import { Button, ChoiceChips, EmptyState, Figures, Page, QueryState } from '../../components/kit';
import { useEarnings } from '../../hooks/earnings/useEarnings';
import { useFormat } from '../../hooks/useFormat';
import { PaperworkSection } from './PaperworkSection';

function Balances({ earnings, navigate }) {
  const { t } = useTranslation('earnings');
  const format = useFormat();
  const [chosen, choose] = useState(earnings.payouts[0]?.currency);
  const { currencies } = earnings;
  const balance = currencies.find((each) => each.currency === chosen) ?? currencies[0];
  const { currency } = balance;
  const payouts = earnings.payouts.filter((payout) => payout.currency === currency);
  const [latest] = payouts;
  const needsAttention = latest && !['pending', 'sent'].includes(payoutStatus(latest));

  return (
    <>
      {currencies.length > 1 && (
        <ChoiceChips
          hideLabel
          label={t('currency')}
          value={currency}
          options={currencies.map((each) => ({ value: each.currency, label: each.currency }))}
          onChange={choose}
        />
      )}
      <NextPayoutCard
        balance={balance}
        nextRunAt={earnings.nextRunAt}
        onPress={() => navigate('AccruedEarnings', { currency })}
      />
      <Figures
        figures={[
          { label: t('pending'), value: format.money(balance.pendingMinor, currency) },
          { label: t('paid'), value: format.money(balance.paidMinor, currency) },
        ]}
      />
      {needsAttention && (
        <PayoutNote payout={latest} onOpenAccount={() => navigate('BankAccount')} />
      )}
      <WeeksSection balance={balance} />
      <PayoutsSection payouts={payouts} onOpen={(payoutId) => navigate('Payout', { payoutId })} />
      <SpacesSection
        balance={balance}
        onOpen={(spaceId) => navigate('SpaceBookings', { spaceId })}
      />
    </>
  );
}

export function EarningsScreen({ navigation: { navigate } }) {
  const { t } = useTranslation('earnings');
  const query = useEarnings();
  const openAccount = () => navigate('BankAccount');
  const footer = query.data?.account === null && (
    <Button icon="bank-outline" label={t('bank.add')} onPress={openAccount} />
  );
  return (
    <Page title={t('title')} footer={footer} onRefresh={query.refetch}>
      <QueryState query={query} namespace="earnings">
        {(earnings) => (
          <>
            {earnings.currencies.length > 0 ? (
              <Balances earnings={earnings} navigate={navigate} />
            ) : (
              <EmptyState icon="cash-multiple" title={t('empty.title')} message={t('empty.text')} />
            )}
            <PaperworkSection earnings={earnings} onOpenAccount={openAccount} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
