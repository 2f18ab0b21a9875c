import { useTranslation } from 'react-i18next';
import { ErrorNote, Icon, Row, Rows, Section } from '../../components/kit';
import { useShareStatement } from '../../hooks/earnings/useEarnings';
import { shortIban } from '../../utils/earnings/payouts';

/** The bank account, and a statement for each year. */
export function PaperworkSection({ earnings: { account, years }, onOpenAccount }) {
  const { t } = useTranslation('earnings');
  const statement = useShareStatement();
  if (!account && years.length === 0) return null;
  return (
    <Section title={t('paperwork')}>
      <Rows>
        {account && (
          <Row
            icon="bank-outline"
            label={t('bank.title')}
            detail={`${account.holder} · ${shortIban(account.iban)}`}
            onPress={onOpenAccount}
          />
        )}
        {years.map((year) => (
          <Row
            key={year}
            icon="file-table-outline"
            label={t('statement.title', { year })}
            detail={t('statement.detail')}
            trailing={<Icon name="tray-arrow-down" color="secondary" />}
            disabled={statement.isPending}
            onPress={() => statement.mutate(year)}
          />
        ))}
      </Rows>
      <ErrorNote error={statement.error} />
    </Section>
  );
}
