import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { watchConnection } from '../api/connection';
import { createQueryClient, persistOptions } from '../api/queryCache';
import { AccountProvider } from '../context/AccountContext';
import { NoticeProvider } from '../context/NoticeContext';
import { NoticeLayer } from './NoticeLayer';

export function AppProviders({ queryClient, children }) {
  const [client] = useState(() => queryClient ?? createQueryClient());
  useEffect(watchConnection, []);
  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
        <AccountProvider>
          <NoticeProvider>
            {children}
            <NoticeLayer />
          </NoticeProvider>
        </AccountProvider>
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
