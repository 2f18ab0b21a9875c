import account from './account.json';
import climate from './climate.json';
import common from './common.json';
import countries from './countries.json';
import earnings from './earnings.json';
import map from './map.json';
import parking from './parking.json';
import sandbox from './sandbox.json';
import sessions from './sessions.json';
import spaces from './spaces.json';
import vehicles from './vehicles.json';

export default {
  account,
  climate,
  common,
  countries,
  earnings,
  map,
  parking,
  sandbox,
  sessions,
  spaces,
  vehicles,
};
