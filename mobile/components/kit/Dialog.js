import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '../../utils/theme';
import { IconButton } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

/** A centred card over a scrim. Its content scrolls, above the `footer`. iOS shows one at a time. */
export function Dialog({ visible = true, title, onClose, footer, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.card,
            { marginTop: top + space.gutter, marginBottom: bottom + space.gutter },
          ]}
        >
          <Stack row style={styles.head}>
            <Text variant="title" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              size={20}
              variant="grey"
              color="body"
              label={t('actions.close')}
              onPress={onClose}
            />
          </Stack>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && (
            <Stack gap="s" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.l,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: radii.dialog,
    backgroundColor: colors.white,
  },
  head: { padding: space.m, paddingLeft: space.gutter },
  title: { flex: 1 },
  content: { gap: space.l, padding: space.gutter, paddingTop: 0 },
  footer: { padding: space.gutter, paddingTop: 0 },
});
