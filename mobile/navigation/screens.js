// Each area lists its screens as `{name, component, path}`, and marks those that are tabs. `path` is
// the address in a browser, where `parse` and `stringify` convert the parameters that are not text.
import account from './areas/account';
import climate from './areas/climate';
import earnings from './areas/earnings';
import map from './areas/map';
import parking from './areas/parking';
import sandbox from './areas/sandbox';
import sessions from './areas/sessions';
import spaces from './areas/spaces';
import vehicles from './areas/vehicles';

const SCREENS = [
  map,
  parking,
  sessions,
  vehicles,
  spaces,
  earnings,
  climate,
  account,
  sandbox,
].flat();

export const TAB_SCREENS = SCREENS.filter(({ tab }) => tab);
export const STACKED_SCREENS = SCREENS.filter(({ tab }) => !tab);

const pathsOf = (screens) =>
  Object.fromEntries(
    screens.map(({ name, path, parse, stringify }) => [name, { path, parse, stringify }]),
  );

export const PATHS = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: pathsOf(TAB_SCREENS) }, ...pathsOf(STACKED_SCREENS) },
};
