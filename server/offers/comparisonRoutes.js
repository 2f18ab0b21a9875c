import { idParams } from '../http/inputs.js';
import { found } from '../http/refusal.js';
import { readLocation } from './catalogue.js';
import { locationAnswer, offersAnswer, offersQuery, stayQuery } from './schemas.js';

/** Sends JSON text that is pure ASCII, and so needs neither measuring nor encoding. */
function sendAscii(res, json) {
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('Content-Length', json.length);
  res.end(json, 'latin1');
}

export const comparisonRoutes = ({ db, settings, comparison }) => [
  {
    method: 'get',
    path: '/offers',
    catalogue: true,
    summary: 'The locations around a point, nearest first, with their offers priced for a stay',
    query: offersQuery,
    response: offersAnswer,
    handle: async ({ query, res }) => sendAscii(res, await comparison.around(query)),
  },
  {
    method: 'get',
    path: '/locations/:id',
    catalogue: true,
    summary: 'One location, with its offers priced for a stay',
    params: idParams,
    query: stayQuery,
    response: locationAnswer,
    refusals: { 404: ['not_found'] },
    async handle({ params, query, res }) {
      const location = await readLocation(db, params.id);
      found(location && (settings.sandbox || !location.demo), 'location');
      sendAscii(res, await comparison.at(location, query));
    },
  },
];
