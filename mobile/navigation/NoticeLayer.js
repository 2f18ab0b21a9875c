import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Dialog, Text } from '../components/kit';
import { useShownNotices } from '../context/NoticeContext';
import { useFrameInsets } from '../hooks/useFrameInsets';
import { space } from '../utils/theme';

function QuestionDialog({ question }) {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel, destructive, informing, answer } = question;
  const decline = () => answer(false);
  const buttons = (
    <>
      <Button
        variant={destructive ? 'destructive' : 'primary'}
        label={confirmLabel ?? t('actions.ok')}
        onPress={() => answer(true)}
      />
      {!informing && (
        <Button variant="secondary" label={cancelLabel ?? t('actions.cancel')} onPress={decline} />
      )}
    </>
  );
  return (
    <Dialog title={title} onClose={decline} footer={buttons}>
      <Text>{message}</Text>
    </Dialog>
  );
}

/** Draws the toast and the question of the notices context over every screen. */
export function NoticeLayer() {
  const { toast, hideToast, question } = useShownNotices();
  const { top } = useFrameInsets();
  function act() {
    hideToast();
    toast.onAction();
  }
  return (
    <>
      {toast && (
        <View style={[styles.toast, { top: top + space.s }, !toast.onAction && styles.passive]}>
          <Banner {...toast} onAction={toast.onAction && act} />
        </View>
      )}
      {question && <QuestionDialog question={question} />}
    </>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: space.m, right: space.m },
  passive: { pointerEvents: 'none' },
});
