const DESK = { width: 1280, height: 800 };

/**
 * Opens the console in a new tab of the page's browser, signed in as a client from
 * `server.newOperator()`, and gives that tab. `path` is below /console.
 */
export async function openConsole(page, { token }, path = '/') {
  const desk = await page.context().newPage();
  await desk.setViewportSize(DESK);
  await desk.goto('/api/health');
  await desk.evaluate((value) => sessionStorage.setItem('console.token', value), token);
  await desk.goto(`/console${path}`);
  return desk;
}

/** Presses a button that opens a dialog, fills `fields` by their labels, and submits it. */
export async function confirmIn(scope, name, fields = {}) {
  await scope.getByRole('button', { name, exact: true }).click();
  const dialog = (scope.page?.() ?? scope).getByRole('dialog');
  for (const [label, value] of Object.entries(fields)) await dialog.getByLabel(label).fill(value);
  await dialog.locator('[type=submit]').click();
}
