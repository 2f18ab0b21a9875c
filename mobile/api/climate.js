import { api } from './client';

export const fetchClimateTotals = ({ signal }) => api.get('/climate', { signal });

export const fetchClimateYears = ({ signal }) => api.get('/climate/years', { signal });

export const fetchGreenSessions = ({ signal, pageParam }) =>
  api.get('/climate/sessions', { signal, params: { cursor: pageParam } });

/** Null for a session that has no figure. */
export const fetchSessionCredits = (sessionId, { signal }) =>
  api.get(`/climate/sessions/${encodeURIComponent(sessionId)}`, { signal }).catch((error) => {
    if (error.status === 404) return null;
    throw error;
  });

export const fetchSpaceTotals = ({ signal }) => api.get('/climate/spaces', { signal });
