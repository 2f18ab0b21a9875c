import { expect } from '@playwright/test';
import { button } from './screens.js';

/** The path that opens the map at a `{lat, lng, name}`, as if it had been searched for. */
export const mapAt = ({ lat, lng, name }) =>
  `/?focus=${encodeURIComponent(JSON.stringify({ lat, lng, name }))}`;

const theMap = (page) => page.getByRole('group', { name: 'Map', exact: true });

/** Every pin. A pin is named like "Central Garage, €3.00, Cheapest, Green". */
export const pins = (page) => theMap(page).getByRole('button');

export const pin = (page, name) => theMap(page).getByRole('button', { name });

/** Goes from the map through Search to the first result. */
export async function searchFor(page, text) {
  await button(page, /^Search/).click();
  await page.getByRole('textbox').fill(text);
  await page.getByRole('textbox').press('Enter');
  await expect(theMap(page)).toBeVisible();
}

/** Opens Parking detail from a pin. */
export async function openPlace(page, name) {
  await pin(page, name).first().click();
  await expect(button(page, 'Directions')).toBeVisible();
}

/** The offers on Parking detail, in their order. */
export const offerCards = (page) =>
  page.getByRole('radiogroup', { name: 'Offers' }).getByRole('radio');

/** Sets the duration on the map or on Parking detail. */
export async function setDuration(page, minutes) {
  await button(page, /^Duration/).click();
  await page.getByLabel('Hours').fill(String(Math.floor(minutes / 60)));
  await page.getByLabel('Minutes').fill(String(minutes % 60));
  await button(page, 'Show prices').click();
}

/** Goes from a pin to Start session, with the cheapest provider unless one is named. */
export async function parkAt(page, name, provider) {
  await openPlace(page, name);
  if (provider) await offerCards(page).filter({ hasText: provider }).click();
  await button(page, 'Park here').click();
}
