// France's Base nationale des lieux de stationnement. Its prices are totals for five stays.
import { sourceOf } from '../../mapping/rows.js';
import { readMappedTable } from '../csv/index.js';

const MAPPING = {
  id: 'bnls',
  name: 'Base nationale des lieux de stationnement',
  credit: 'Base nationale des lieux de stationnement, transport.data.gouv.fr',
  url: 'https://transport.data.gouv.fr',
  licence: 'ODbL 1.0',
  columns: {
    id: 'id',
    name: 'nom',
    address: 'adresse',
    lat: 'Ylat',
    lng: 'Xlong',
    capacity: 'nb_places',
    maxHeight: 'hauteur_max',
    evCharging: 'nb_voitures_electriques',
  },
  required: ['id', 'nom', 'Ylat', 'Xlong', 'type_usagers', 'gratuit'],
  totals: { 60: 'tarif_1h', 120: 'tarif_2h', 180: 'tarif_3h', 240: 'tarif_4h', 1440: 'tarif_24h' },
  currency: 'EUR',
  leaveOut: [{ column: 'type_usagers', contains: ['abonn'], because: 'subscribers only' }],
  free: { column: 'gratuit', is: ['1', 'true', 'vrai', 'oui'] },
  paid: { column: 'gratuit', is: ['0', 'false', 'faux', 'non'] },
  freeOnCondition: {
    column: 'info',
    contains: ['gratuite pour', 'gratuité pour', 'gratuit pour', 'minutes', 'abonnement ou'],
  },
};

export const bnls = {
  title: 'the French national base (CSV)',
  recognises: ({ container, head }) => container === 'text' && /type_usagers/i.test(head),
  source: sourceOf(MAPPING),
  read: (file) => readMappedTable(file, MAPPING),
};
