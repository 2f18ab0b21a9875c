import { SPACE_LIMITS, reportSchema } from '@kerbwise/rules/space';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportProblem } from '../../api/spaces';
import {
  Button,
  Chip,
  EmptyState,
  ErrorNote,
  Page,
  Stack,
  Text,
  TextField,
} from '../../components/kit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

const USUAL_PROBLEMS = ['taken', 'locked', 'different', 'charged'];

export function ReportProblemScreen({ navigation, route }) {
  const { t } = useTranslation('spaces');
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const sending = useMutation({
    mutationFn: (report) => reportProblem(route.params.sessionId, report),
  });
  const { data: report } = reportSchema.safeParse({ text });
  useDiscardGuard(Boolean(report) && !sending.isSuccess);

  function send() {
    setTried(true);
    if (report) sending.mutate(report);
  }

  if (sending.isSuccess) {
    return (
      <Page title={t('report.title')}>
        <EmptyState
          icon="check"
          title={t('report.sentTitle')}
          message={t('report.sentMessage')}
          actionLabel={t('actions.done')}
          onAction={navigation.goBack}
        />
      </Page>
    );
  }

  return (
    <Page
      title={t('report.title')}
      footer={<Button label={t('report.send')} busy={sending.isPending} onPress={send} />}
    >
      <ErrorNote error={sending.error} namespace="spaces" title={t('report.notSent')} />
      <Text>{t('report.intro')}</Text>
      <TextField
        multiline
        label={t('report.text')}
        error={tried && !report && t('faults.required')}
        maxLength={SPACE_LIMITS.report}
        value={text}
        onChangeText={setText}
      />
      {!text && (
        <Stack row wrap gap="s">
          {USUAL_PROBLEMS.map((name) => t(`report.${name}`)).map((words) => (
            <Chip key={words} label={words} onPress={() => setText(`${words}. `)} />
          ))}
        </Stack>
      )}
    </Page>
  );
}
