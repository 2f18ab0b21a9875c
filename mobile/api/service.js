import { api } from './client';

export const getServerConfig = () => api.get('/health/config');

/** Any answer marks the app as online, so nobody needs the result. */
export const pingServer = () => api.head('/health/ping').catch(() => {});
