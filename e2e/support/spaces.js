import { expect } from '@playwright/test';
import { button, checkScreen, shown } from './screens.js';

export const field = (page, name) => page.getByRole('textbox', { name });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
export const scrollTo = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
export const expectLoaded = (image) => expect(image).toHaveJSProperty('naturalWidth', 480);

/** Goes from the Host tab to a form that has an address in Potsdam, its pin and a title. */
export async function beginSpace(page, title) {
  await button(page, 'Add space').click();
  await field(page, 'Address').fill('Potsdam');
  await button(page, /^Potsdam/)
    .first()
    .click();
  await expect(shown(page, 'Move the map until')).toBeVisible();
  await checkScreen(page, 'space-pin');
  await button(page, 'The entrance is here').click();
  await expect(button(page, 'Adjust the pin')).toBeVisible();
  await field(page, 'Title').fill(title);
}

export async function choosePhoto(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photos').click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Drags along a day of the grid with a finger, from the middle of one hour to that of another. */
export async function dragHours(page, day, from, to) {
  const strip = button(page, new RegExp(`^${day}: `));
  await scrollTo(strip);
  const { x, y, width, height } = await strip.boundingBox();
  const touch = await page.context().newCDPSession(page);
  const send = (type, ...hours) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: hours.map((hour) => ({ x: x + ((hour + 0.5) * width) / 24, y: y + height / 2 })),
    });
  await send('touchStart', from);
  for (let hour = from + 1; hour <= to; hour++) await send('touchMove', hour);
  await send('touchEnd');
}
