// A cell as it is stored: pieces of the API's JSON, ready to be joined into a reply. It is pure
// ASCII, so that it is read and sent without being transcoded. JSON holds no raw tab or line break.
//
//   first line    tab-separated pieces that several places or offers share
//   second line   [lat, lng, lat, lng, …] of the places
//   then a line   per place: id, its own piece, the number of its shared piece, and per offer:
//                 id, zone code, the numbers of its seller's and its tariff's pieces
//
// A migration that changes this, or the shapes in catalogue.js, must put every cell in `stale_cells`.

const PLACE_FIELDS = 3;
const OFFER_FIELDS = 4;
const REMEMBERED_PIECES = 30_000;

const escapeUnit = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
export const asciiJson = (value) => JSON.stringify(value).replace(/[\x7f-\uffff]/g, escapeUnit);
const membersOf = (object) => asciiJson(object).slice(1, -1);

/** The text of a cell, from its places as `readPlaces` gives them. */
export function writeCell(places) {
  const pieces = new Map();
  function share(object) {
    const piece = membersOf(object);
    if (!pieces.has(piece)) pieces.set(piece, pieces.size);
    return pieces.get(piece);
  }
  const lines = places.map(({ location, offers }) => {
    const { id, lat, lng, name, address, capacity, ...common } = location;
    const fields = [id, membersOf({ lat, lng, name, address, capacity }), share(common)];
    for (const offer of offers) {
      fields.push(offer.id, asciiJson(offer.zoneCode), share(offer.seller), share(offer.tariff));
    }
    return fields.join('\t');
  });
  const points = places.flatMap(({ location }) => [location.lat, location.lng]);
  return [[...pieces.keys()].join('\t'), JSON.stringify(points), ...lines].join('\n');
}

// The same tariffs and sellers recur in many cells, so each is parsed once.
const parsedPieces = new Map();

function parsePiece(slice) {
  let piece = parsedPieces.get(slice);
  if (!piece) {
    // A slice would keep its whole cell in memory.
    const json = Buffer.from(slice, 'latin1').toString('latin1');
    const value = JSON.parse(`{${json}}`);
    piece = { json, value, expiresMs: value.validUntil ? Date.parse(value.validUntil) : Infinity };
    if (parsedPieces.size >= REMEMBERED_PIECES) parsedPieces.clear();
    parsedPieces.set(json, piece);
  }
  return piece;
}

function pieceAt({ pieces }, number) {
  const index = Number(number);
  if (typeof pieces[index] === 'string') pieces[index] = parsePiece(pieces[index]);
  return pieces[index];
}

/** A cell whose `points` can be searched. `placeAt` reads the rest only where it is needed. */
export function openCell(text) {
  const [pieces, points, ...places] = text.split('\n');
  return { pieces: pieces.split('\t'), points: JSON.parse(points), places, size: text.length };
}

/**
 * `{id, json, common, offers: [{id, zoneJson, seller, tariff}]}`, where `common`, `seller` and
 * `tariff` are pieces: `{json, value}`.
 */
export function placeAt(cell, index) {
  if (typeof cell.places[index] !== 'string') return cell.places[index];
  const fields = cell.places[index].split('\t');
  const offers = new Array((fields.length - PLACE_FIELDS) / OFFER_FIELDS);
  for (let i = 0, at = PLACE_FIELDS; i < offers.length; i++, at += OFFER_FIELDS) {
    offers[i] = {
      id: fields[at],
      zoneJson: fields[at + 1],
      seller: pieceAt(cell, fields[at + 2]),
      tariff: pieceAt(cell, fields[at + 3]),
    };
  }
  const place = { id: fields[0], json: fields[1], common: pieceAt(cell, fields[2]), offers };
  return (cell.places[index] = place);
}
