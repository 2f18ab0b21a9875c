import { recordSession } from './ledger.js';
import { climateRoutes } from './routes.js';

export const createClimate = (platform) => ({ routes: climateRoutes(platform), recordSession });
