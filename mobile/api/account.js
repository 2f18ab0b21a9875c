import { api } from './client';

/** Gives `{token, user}`, or null if the user backed out. */
export const obtainToken = () => api.post('/auth/sign-in', {});

export const revokeToken = () => api.post('/auth/sign-out');

export const getAccount = () => api.get('/account');
