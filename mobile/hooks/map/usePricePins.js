import { sortPins } from '@kerbwise/rules/ranking';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { spreadPins } from '../../utils/map/pinLayout';
import { usePriceWords } from './usePriceWords';

const NEAREST = 3;
const TONES = { cheapest: 'cheapest', green: 'green', private: 'private', priced: 'plain' };
const MARKS = [
  { name: 'cheapest', glyph: 'star', applies: (match) => match.isCheapest },
  { name: 'green', glyph: 'leaf', applies: (match) => match.isGreen },
  { name: 'private', glyph: 'home', applies: (match) => match.isPrivate },
  { name: 'charging', glyph: 'flash', applies: (match) => match.location.hasEvCharging },
];

const marksOf = (match) => MARKS.filter(({ applies }) => applies(match));
const shownOffer = ({ offer, offers }) => offer ?? offers[0];

function pinOf(match, words, grey) {
  const { id, lat, lng } = match.location;
  // A host's space keeps its bubble while it is full or closed, since it can be booked for later.
  if (!match.offer && !match.isPrivate) {
    return { id, lat, lng, match, shape: 'quiet', tone: 'quiet', text: 'P', glyphs: [] };
  }
  return {
    id,
    lat,
    lng,
    match,
    shape: 'bubble',
    tone: grey ? 'offline' : (TONES[match.kind] ?? 'quiet'),
    text: match.offer ? words.short(match.offer) : words.total(shownOffer(match)),
    glyphs: marksOf(match).map(({ glyph }) => glyph),
  };
}

/** The cheapest, then the few nearest to where the driver is going, then the rest by price. */
function byImportance(matches) {
  const priced = sortPins(matches, 'price');
  const nearest = sortPins(matches, 'distance')
    .filter(({ offer }) => offer)
    .slice(0, NEAREST);
  return [
    ...new Set([
      ...priced.filter(({ isCheapest }) => isCheapest).slice(0, NEAREST),
      ...nearest,
      ...priced,
    ]),
  ];
}

/** Pins for as many of the `matches` as fit at a zoom. */
export function usePricePins(matches, zoom, grey) {
  const { t } = useTranslation('map');
  const words = usePriceWords();
  const tags = useMemo(() => t('tags', { returnObjects: true }), [t]);
  return useMemo(() => {
    const offline = grey ? [tags.offline] : [];
    const labelOf = (match) =>
      [
        match.location.name,
        words.total(shownOffer(match)),
        ...marksOf(match).map(({ name }) => tags[name]),
        ...offline,
      ].join(', ');
    const wanted = byImportance(matches).map((match) => pinOf(match, words, grey));
    return spreadPins(wanted, zoom).map(({ match, ...pin }) => ({ ...pin, label: labelOf(match) }));
  }, [matches, zoom, grey, words, tags]);
}
