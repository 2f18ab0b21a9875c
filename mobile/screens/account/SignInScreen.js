import { PRODUCT_NAME } from '@kerbwise/rules/product';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, ErrorNote, Logo, Stack, Text } from '../../components/kit';
import { useAccount } from '../../context/AccountContext';
import { colors, sizes, space } from '../../utils/theme';

export function SignInScreen() {
  const { t } = useTranslation('account');
  const { signIn, expired } = useAccount();
  const { top, bottom } = useSafeAreaInsets();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(expired ? { code: 'unauthorised' } : null);

  async function attempt() {
    setBusy(true);
    await signIn().catch(setError);
    setBusy(false);
  }

  return (
    <LinearGradient colors={[colors.brand25, colors.brand0]} style={styles.backdrop}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingTop: top, paddingBottom: bottom + space.section },
        ]}
      >
        <View style={styles.identity}>
          <Logo size={72} />
          <Text variant="wordmark" role="heading" style={styles.wordmark}>
            {PRODUCT_NAME}
          </Text>
          <Text center>{t('signIn.tagline')}</Text>
        </View>
        <Stack>
          <ErrorNote error={error} namespace="account" />
          <Button
            label={t(error ? 'actions.retry' : 'signIn.button')}
            busy={busy}
            onPress={attempt}
          />
        </Stack>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.white },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  identity: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingVertical: space.section,
  },
  wordmark: { fontSize: 28 },
});
