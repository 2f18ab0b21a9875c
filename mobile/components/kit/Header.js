import { PRODUCT_NAME } from '@kerbwise/rules/product';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InTabContext } from '../../hooks/useFrameInsets';
import { colors, sizes, space } from '../../utils/theme';
import { IconButton } from './Button';
import { Frost } from './Frost';
import { Logo } from './Logo';
import { Text } from './Text';

/** A tab shows the logo and the way to Profile. Other screens show Back and their title. */
export function Header({ title, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inTab = useContext(InTabContext);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { height: top + sizes.header, paddingTop: top }]}>
      <Frost>
        <LinearGradient colors={[colors.brand50, colors.brand0]} style={StyleSheet.absoluteFill} />
      </Frost>
      {inTab ? (
        <Logo size={40} style={styles.logo} />
      ) : (
        <IconButton
          icon="arrow-left"
          color="wordmark"
          label={t('actions.back')}
          onPress={navigation.goBack}
        />
      )}
      <Text
        variant={inTab ? 'wordmark' : 'title'}
        color="wordmark"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {inTab ? PRODUCT_NAME : title}
      </Text>
      {action}
      {inTab && (
        <IconButton
          icon="account-circle-outline"
          size={30}
          color="wordmark"
          label={t('profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
  },
  logo: { marginLeft: space.m, marginRight: space.s },
  title: { flex: 1 },
});
