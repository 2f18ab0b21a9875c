import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { space as spacing } from '../../utils/theme';
import { Row, Section, Text } from '../kit';
import { FoldedRows } from './FoldedRows';
import { Meter } from './Meter';

function SpaceRow({ space, currency, onPress }) {
  const { t } = useTranslation('earnings');
  const format = useFormat();
  const { occupancy } = space;
  // Whole percent, but a space that was used at all never shows none.
  const percent = occupancy > 0 ? Math.max(1, Math.round(occupancy * 100)) : 0;
  const facts = [
    t('sessions', { count: space.sessions }),
    occupancy !== null && t('spaces.occupied', { share: format.percent(percent * 100) }),
    space.deleted && t('spaces.deleted'),
  ];
  return (
    <View style={occupancy !== null && styles.metered}>
      <Row
        label={space.title}
        detail={facts.filter(Boolean).join(' · ')}
        value={<Text variant="strong">{format.money(space.netMinor, currency)}</Text>}
        onPress={space.deleted ? undefined : onPress}
      />
      {occupancy !== null && <Meter share={occupancy} />}
    </View>
  );
}

export function SpacesSection({ balance: { spaces, weeks, currency }, onOpen }) {
  const { t } = useTranslation('earnings');
  if (spaces.length === 0) return null;
  return (
    <Section title={t('spaces.title', { weeks: weeks.length })}>
      <FoldedRows
        items={spaces}
        moreLabel={t('spaces.more')}
        renderRow={(space) => (
          <SpaceRow
            key={space.spaceId}
            space={space}
            currency={currency}
            onPress={() => onOpen(space.spaceId)}
          />
        )}
      />
      <Text variant="small">{t('spaces.explain')}</Text>
    </Section>
  );
}

const styles = StyleSheet.create({ metered: { paddingBottom: spacing.m } });
