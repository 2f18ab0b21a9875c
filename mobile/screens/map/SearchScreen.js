import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  Page,
  Row,
  Rows,
  Section,
  TextField,
} from '../../components/kit';
import { usePosition } from '../../context/PositionContext';
import { LONGEST_SEARCH, usePlaceSearch, useZoneSearch } from '../../hooks/map/usePlaceSearch';
import { useRecentSearches } from '../../hooks/map/useRecentSearches';
import { useOpenTab } from '../../hooks/useOpenTab';
import { DEFAULT_MINUTES } from '../../utils/map/duration';
import { isPoint } from '../../utils/map/view';

const ICONS = {
  town: 'city-variant-outline',
  street: 'road-variant',
  station: 'train',
  airport: 'airplane',
  stadium: 'stadium-variant',
  parking: 'parking',
};

const iconOf = ({ category, kind }) => ICONS[category ?? kind] ?? 'map-marker-outline';

function PlaceRows({ places, icon, onChoose }) {
  return (
    <Rows>
      {places.map((place) => (
        <Row
          key={`${place.name} ${place.lat} ${place.lng}`}
          icon={icon ?? iconOf(place)}
          label={place.name}
          detail={place.address}
          onPress={() => onChoose(place)}
        />
      ))}
    </Rows>
  );
}

export function SearchScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('map');
  const openTab = useOpenTab();
  const { position } = usePosition();
  const { recent = [], add, clear } = useRecentSearches();
  const [text, setText] = useState('');
  const submitted = useRef(null);
  const near = isPoint(params?.near) ? params.near : position;
  const places = usePlaceSearch(text, near);
  const zones = useZoneSearch(text, near);

  function choose(place) {
    const { lat, lng, name, kind } = place;
    add(place);
    openTab('Map', { focus: { lat, lng, name, kind } });
  }

  const openZone = ({ location }) =>
    navigation.navigate('ParkingDetail', {
      locationId: location.id,
      durationMinutes: params?.durationMinutes ?? DEFAULT_MINUTES,
    });

  // The search key takes the best place once the results for that very text are in. A zone code
  // may be on several signs, so the driver picks that.
  function takeBest() {
    if (submitted.current !== text || places.searching || zones.searching) return;
    submitted.current = null;
    if (zones.results.length === 0 && places.results.length > 0) choose(places.results[0]);
  }
  useEffect(takeBest);

  function submit() {
    submitted.current = text;
    takeBest();
  }

  function body() {
    if (text.trim() === '') {
      if (recent.length === 0)
        return (
          <EmptyState
            icon="map-search-outline"
            title={t('search.prompt')}
            message={t('search.intro')}
          />
        );
      return (
        <Section title={t('search.recent')}>
          <PlaceRows places={recent} icon="history" onChoose={choose} />
          <Button variant="plain" label={t('search.forget')} onPress={clear} />
        </Section>
      );
    }
    if (places.results.length + zones.results.length === 0) {
      if (places.error) return <ErrorState error={places.error} onRetry={places.retry} />;
      if (places.searching || zones.searching) return <LoadingState />;
      return (
        <EmptyState
          icon="map-marker-question-outline"
          title={t('search.none', { text: text.trim() })}
          message={t('search.noneHint')}
        />
      );
    }
    return (
      <>
        {zones.results.length > 0 && (
          <Section title={t('search.zones')}>
            <Rows>
              {zones.results.map((zone) => (
                <Row
                  key={`${zone.location.id} ${zone.providerName} ${zone.zoneCode}`}
                  icon="parking"
                  label={`${zone.zoneCode} · ${zone.location.name}`}
                  detail={[zone.providerName, zone.location.address].filter(Boolean).join(' · ')}
                  onPress={() => openZone(zone)}
                />
              ))}
            </Rows>
          </Section>
        )}
        {places.results.length > 0 && (
          <Section title={t('search.places')}>
            <PlaceRows places={places.results} onChoose={choose} />
          </Section>
        )}
      </>
    );
  }

  return (
    <Page title={t('search.title')}>
      <TextField
        autoFocus
        hideLabel
        icon="magnify"
        label={t('search.field')}
        placeholder={t('search.field')}
        value={text}
        maxLength={LONGEST_SEARCH}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        onChangeText={setText}
        onSubmitEditing={submit}
        trailing={
          text !== '' && (
            <IconButton
              icon="close-circle"
              size={20}
              color="secondary"
              label={t('search.clear')}
              onPress={() => setText('')}
            />
          )
        }
      />
      {body()}
    </Page>
  );
}
