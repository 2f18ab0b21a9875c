import { QueryClient } from '@tanstack/react-query';
import { watchToken } from './token.js';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && !(error.status < 500),
    },
    // An action fails at once when offline. Queued, it could move money long after it was meant.
    mutations: { networkMode: 'always' },
  },
});

watchToken(() => queryClient.clear());
