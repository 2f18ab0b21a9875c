import { windowAt } from '@kerbwise/rules/windows';
import { useTranslation } from 'react-i18next';
import { useHoursWords } from '../../hooks/parking/useHoursWords';
import { useFormat } from '../../hooks/useFormat';
import { creditLink } from '../../utils/map/credits';
import { Row, Rows, Section, Text } from '../kit';

function HoursRow({ windows, text, timezone, nowMs }) {
  const { t } = useTranslation('parking');
  const hours = useHoursWords();
  const zone = useFormat().zoneName(nowMs, timezone);
  const row = { icon: 'clock-outline', label: t('facts.hours') };
  if (windows) {
    const lines = [...windows.map(hours), zone && `(${zone})`].filter(Boolean);
    const open = windowAt(windows, nowMs, timezone);
    return (
      <Row {...row} detail={lines.join('\n')} value={t(open ? 'facts.open' : 'facts.closed')} />
    );
  }
  if (text === '24/7') return <Row {...row} value={t('facts.always')} />;
  return text ? <Row {...row} detail={text} /> : <Row {...row} value={t('facts.noHours')} />;
}

/** What is known of a location, and who says so. `offer` is the chosen one, if any. */
export function PlaceFacts({ location, offer, nowMs }) {
  const { t } = useTranslation('parking');
  const format = useFormat();
  const { maxHeightCm, capacity, maxStayMinutes, credits = [] } = location;
  const zoneCode = offer?.zoneCode;
  // A host's hours are in the host's own section.
  if (location.spaceId && !zoneCode) return null;
  return (
    <Section title={t('facts.heading')}>
      <Rows>
        {!location.spaceId && (
          <HoursRow
            windows={offer?.openingHours ?? location.openingHours}
            text={location.openingHoursText}
            timezone={location.timezone}
            nowMs={nowMs}
          />
        )}
        {Boolean(zoneCode) && (
          <Row strong icon="sign-text" label={t('facts.zone')} value={zoneCode} />
        )}
        {maxStayMinutes > 0 && (
          <Row
            icon="timer-outline"
            label={t('facts.longest')}
            value={format.duration(maxStayMinutes)}
          />
        )}
        {maxHeightCm > 0 && (
          <Row
            icon="arrow-collapse-vertical"
            label={t('facts.height')}
            value={t('units.metres', { value: format.number(maxHeightCm / 100, 2) })}
          />
        )}
        {capacity > 0 && (
          <Row icon="car-multiple" label={t('facts.capacity')} value={format.number(capacity)} />
        )}
      </Rows>
      {credits.map((credit) => (
        <Text key={credit.text} variant="caption" {...creditLink(credit)}>
          {t('facts.source', {
            text: [credit.text, credit.date && format.date(credit.date, 'UTC')]
              .filter(Boolean)
              .join(', '),
          })}
        </Text>
      ))}
    </Section>
  );
}
