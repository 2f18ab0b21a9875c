import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ErrorNote, Stack, Text } from '../../components/kit';
import { Meter } from '../../components/sessions/Meter';
import { useOnline } from '../../hooks/useOnline';
import { ExtendDialog } from './ExtendDialog';

export function RunningSession({ session, nowMs, onStop }) {
  const { t } = useTranslation('sessions');
  const online = useOnline();
  const [extending, setExtending] = useState(false);
  const stopping = useMutation({ mutationFn: onStop });
  const { plannedEnd, latestEnd } = session;
  const atLimit = Date.parse(latestEnd) <= Date.parse(plannedEnd);

  return (
    <>
      <Meter session={session} nowMs={nowMs} />
      <ErrorNote error={stopping.error} namespace="sessions" title={t('parking.notStopped')} />
      <Stack row wrap gap="s">
        {Boolean(plannedEnd) && (
          <Button
            variant="secondary"
            label={t('parking.extend')}
            disabled={!online || atLimit}
            onPress={() => setExtending(true)}
            style={styles.action}
          />
        )}
        <Button
          label={t('parking.stop')}
          busy={stopping.isPending}
          onPress={() => stopping.mutate(session)}
          style={styles.action}
        />
      </Stack>
      {atLimit && (
        <Text variant="small" center>
          {t('parking.atLimit')}
        </Text>
      )}
      {extending && <ExtendDialog session={session} onClose={() => setExtending(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } });
