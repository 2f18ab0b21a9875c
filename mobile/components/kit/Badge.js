import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../../utils/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, icon, tone = 'neutral' }) {
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

/** Marks whatever comes from a stand-in. */
export function DemoBadge() {
  const { t } = useTranslation();
  return <Badge icon="flask-outline" label={t('demoData')} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
