import { RETURN_ADDRESSES } from '@kerbwise/rules/account';
import helmet from 'helmet';

/** The security headers of every HTML page. */
export function pageHeaders({ mapTileUrl }) {
  const tiles = mapTileUrl ? [mapTileUrl.split('/', 3).join('/').replace('{s}', '*')] : [];
  return helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', ...tiles],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // Browsers apply this to the redirect after the sign-in form too.
        formAction: ["'self'", new URL(RETURN_ADDRESSES.phone).protocol],
        upgradeInsecureRequests: null,
      },
    },
    // TLS, and with it this header, belongs to the proxy in front.
    strictTransportSecurity: false,
  });
}
