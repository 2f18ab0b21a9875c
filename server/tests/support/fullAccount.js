import assert from 'node:assert/strict';
import { signUp } from './accounts.js';
import { clientFor } from './client.js';
import { batchFields } from './climate.js';
import { IBANS, earningHost, payoutDesk } from './earnings.js';
import { addPartner } from './offers.js';
import { park } from './sessions.js';
import { drawnPicture, liveSpace, photoForm } from './spaces.js';

/** What only its owner and operators may see. Each has a word that occurs nowhere else. */
export const PRIVATE = {
  name: 'Quillfeather',
  email: 'marmoset@example.org',
  plate: 'QZX9471',
  nickname: 'Thunderwagon',
  iban: IBANS.NL,
  town: 'Zwijndrecht',
  accessNotes: 'Key under the gargoyle',
  report: 'A wheelbarrow was in the way',
};

/** What drivers see of the owner's space while it is listed. */
export const LISTED = {
  title: 'Behind the quince tree',
  address: 'Xylophonweg 17',
  rules: 'Mind the tortoise',
  lat: 52.531977,
  lng: 13.391733,
};

export const at = (time) => `2031-03-05T${time}:00.000Z`;

/**
 * A real account that has used everything, as driver and as host, and has nothing open. Its payout
 * is sent and 0.80 EUR is accrued. Needs `SANDBOX_SIGN_IN=password`, and leaves the clock at 10:00.
 */
export async function fullAccount(server) {
  await server.setClock(at('08:00'));
  const newestMail = async () => (await server.api.ok.get('/sandbox/inbox'))[0];
  const login = {
    displayName: PRIVATE.name,
    email: PRIVATE.email,
    password: 'ten letters or more',
  };
  const { token, user } = await signUp(server.api, newestMail, login);
  const owner = { ...clientFor(server.url, token), user };
  const car = { plate: PRIVATE.plate, country: 'DE', nickname: PRIVATE.nickname };
  owner.vehicle = await owner.ok.post('/vehicles', car);

  const operator = await server.newOperator();
  await operator.ok.post('/operator/climate-batches', batchFields({ kg: 1000 }));
  const neighbour = await liveSpace(server, { operator, isGreen: true, capacity: 5 });
  const partner = await addPartner(server);
  const stay = await park(owner, { offerId: neighbour.offerId, durationMinutes: 60 });
  await server.setClock(at('09:00'));
  await park(owner, { offerId: partner.offer.id, durationMinutes: 30 });
  await owner.ok.post(`/sessions/${stay.id}/reports`, { text: PRIVATE.report });

  const picture = await drawnPicture(320, 240).jpeg().toBuffer();
  const photo = await owner.ok.post('/photos', photoForm(picture));
  await owner.ok.post('/photos', photoForm(picture));
  const hosting = await earningHost(server, {
    ...LISTED,
    host: owner,
    operator,
    isGreen: true,
    photos: [photo.id],
    accessNotes: PRIVATE.accessNotes,
    account: { holder: PRIVATE.name, iban: PRIVATE.iban, country: 'NL', town: PRIVATE.town },
  });
  await hosting.earn(2000);
  const payout = await hosting.payOut();
  const desk = payoutDesk(operator);
  assert.match((await desk.download(payout)).body, new RegExp(PRIVATE.iban));
  const [file] = await desk.files(payout);
  assert.equal((await desk.onFile(file, 'sent')).status, 200);
  await hosting.earn(100);

  await server.setClock(at('10:00'));
  return { owner, operator, neighbour, partner, stay, photo, hosting, payout, file };
}
