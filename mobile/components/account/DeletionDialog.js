import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountDeletion } from '../../hooks/account/useAccountDeletion';
import { useFormat } from '../../hooks/useFormat';
import { Button, CheckboxRow, Dialog, ErrorNote, Note, QueryState, Text } from '../kit';

export function DeletionDialog({ onClose }) {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { blockers, deletion } = useAccountDeletion();
  // The amounts as the host saw them, so that a balance that has changed is asked about again.
  const [givenUp, setGivenUp] = useState(null);

  const amountOf = ({ amountMinor, currency }) =>
    amountMinor === undefined ? '' : format.money(Math.abs(amountMinor), currency);
  const inWords = (blocker) => t(`blockers.${blocker.code}`, { amount: amountOf(blocker) });
  const all = blockers.data ?? [];
  const reasons = [...new Set(all.filter(({ forfeitable }) => !forfeitable).map(inWords))];
  const smallBalances = all
    .filter(({ forfeitable }) => forfeitable)
    .map(amountOf)
    .join(' + ');
  const forfeit = givenUp === smallBalances;
  const allowed = Boolean(blockers.data) && reasons.length === 0 && (forfeit || !smallBalances);

  const buttons = (
    <>
      <Button
        variant="destructive"
        label={t('deletion.confirm')}
        disabled={!allowed}
        busy={deletion.isPending}
        onPress={() => deletion.mutate(forfeit)}
      />
      <Button variant="secondary" label={t('actions.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('deletion.title')} onClose={onClose} footer={buttons}>
      <ErrorNote error={deletion.error} namespace="account" />
      <QueryState query={blockers} namespace="account">
        {() =>
          reasons.length > 0 ? (
            <Note tone="amber" title={t('deletion.blocked')}>
              {reasons.map((reason) => (
                <Text key={reason}>{reason}</Text>
              ))}
            </Note>
          ) : (
            <>
              <Text>{t('deletion.explanation')}</Text>
              {Boolean(smallBalances) && (
                <CheckboxRow
                  label={t('deletion.forfeit', { amount: smallBalances })}
                  detail={t('deletion.forfeitDetail')}
                  value={forfeit}
                  onChange={(agreed) => setGivenUp(agreed ? smallBalances : null)}
                />
              )}
            </>
          )
        }
      </QueryState>
    </Dialog>
  );
}
