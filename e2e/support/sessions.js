import { expect } from '@playwright/test';
import { button } from './screens.js';

/** The address of Start session for an offer. */
export const startAt = ({ id, locationId }, minutes = 120) =>
  `/places/${locationId}/park/${id}?durationMinutes=${minutes}`;

export async function addVehicle(page, plate, { ev } = {}) {
  await page.getByRole('textbox', { name: 'Plate' }).fill(plate);
  if (ev) await page.getByRole('checkbox', { name: 'Electric vehicle' }).click();
  await button(page, 'Save vehicle').click();
}

export async function confirmParking(page, label = 'Confirm') {
  await button(page, label).click();
  await expect(page.getByRole('timer').first()).toBeVisible();
}

/** Waits until the cache on the phone's storage, which is written late, holds a text. */
export const untilCached = (page, text) =>
  page.waitForFunction((wanted) => localStorage['account:query-cache']?.includes(wanted), text);
