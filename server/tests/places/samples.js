/** The capitals whose local name is not the English one. */
export const LOCAL_CAPITAL_NAMES = Object.fromEntries(
  `AL Tiranë; AT Wien; AX Maarianhamina; BA Сарајево; BE Bruxelles, Brussel; BG София; BY Мінск;
  CH Berne; CY Λευκωσία, Lefkoşa; CZ Praha; DK København; FI Helsingfors; GG St Peter Port;
  GL Godthåb; GR Αθήνα, Athína; IE Baile Átha Cliath; IM Doolish; IT Roma; JE St Helier;
  LU Lëtzebuerg; LV Rīga; MD Chișinău; ME Подгорица; MK Скопје; MT Il-Belt Valletta; PL Warszawa;
  PT Lisboa; RO București; RS Београд, Beograd; SM Città di San Marino; UA Київ, Kiev;
  VA Città del Vaticano; XK Prishtinë, Приштина`
    .split(/;\s+/)
    .map((entry) => [entry.slice(0, 2), entry.slice(3).split(', ')]),
);

const house = (street, houseNumber, lat, lng, more) => ({
  kind: 'address',
  street,
  houseNumber,
  lat,
  lng,
  ...more,
});
const street = (name, line) => ({ kind: 'street', name, lng: line[0][0], lat: line[0][1], line });
const named = (category, name, lat, lng) => ({ kind: 'poi', category, name, lat, lng });
const IN_AACHEN = { postcode: '52062', town: 'Aachen' };

/** Made-up rows near the real places of these names. */
export const SAMPLE_PLACES = [
  street('Pontstraße', [
    [6.083, 50.777],
    [6.081, 50.779],
  ]),
  street('Pontstraße', [
    [6.081, 50.779],
    [6.078, 50.782],
  ]),
  house('Pontstraße', '41', 50.778, 6.082, IN_AACHEN),
  house('Pontstraße', '4a', 50.777, 6.083, IN_AACHEN),
  house('Hauptstraße', '1', 50.762, 6.09),
  house('Hauptstraße', '1', 52.488, 13.358),
  house('Rue du 8 Mai 1945', '12', 45.76, 4.84),
  house('Via Giuseppe Garibaldi', '3', 45.072, 7.683),
  house('High Street', '7', 51.588, -2.997, { postcode: 'NP20 1DA', town: 'Newport' }),
  named('station', 'Aachen Hauptbahnhof', 50.768, 6.091),
  named('airport', 'Flughafen München', 48.354, 11.786),
  named('stadium', 'Tivoli', 50.793, 6.097),
  named('parking', 'Parkhaus Büchel', 50.776, 6.087),
  { kind: 'town', name: 'Aachen', otherNames: ['Kaiserstadt'], lat: 50.776, lng: 6.084 },
  { kind: 'town', name: 'Orsbach', lat: 50.799, lng: 5.996 },
  // Nobody could find these, and they must not stop the rest.
  house('', '1', 50.7, 6.1),
  house('Broadway', '1', 40.7, -74),
  named('parking', '\0 \ud800', 50.7, 6.1),
].map((row, index) => ({ ref: String(index), ...row }));
