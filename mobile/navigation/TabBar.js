import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Frost, Icon, Text, Touchable } from '../components/kit';
import { useHostNews } from '../hooks/spaces/useHostNews';
import { tabBarBottom } from '../hooks/useFrameInsets';
import { colors, radii, shadows, sizes, space } from '../utils/theme';

const ICONS = { Map: 'map', Parking: 'car', Host: 'home' };

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const news = { Host: useHostNews() };
  return (
    <View role="tablist" style={[styles.bar, { bottom: tabBarBottom(insets) }]}>
      <Frost style={styles.ground}>
        <View style={[StyleSheet.absoluteFill, styles.tint]} />
      </Frost>
      {state.routes.map(({ key, name }, index) => {
        const active = index === state.index;
        const label = t(`tabs.${name}`);
        const ink = active ? 'brand' : 'body';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={active}
            aria-label={news[name] ? t('tabs.withNews', { label }) : label}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, active && styles.active]}
          >
            <View>
              <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={ink} />
              {news[name] && <View style={styles.dot} />}
            </View>
            <Text variant="tab" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    width: sizes.tabBarWidth,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radii.pill,
    ...shadows.floating,
  },
  ground: { borderRadius: radii.pill },
  tint: { backgroundColor: colors.brand25 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  active: { backgroundColor: colors.frost },
  dot: {
    position: 'absolute',
    top: 0,
    right: -4,
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.red,
  },
});
