import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import {
  MAX_STORED_CHARACTERS,
  alwaysKeptOffline,
  createQueryClient,
  keptOffline,
  persistOptions,
} from '../../api/queryCache';

test('panning over 30 cities keeps the cache bounded, and a session whose refetch failed', async () => {
  const before = createQueryClient();
  const session = { queryKey: ['session'], ...alwaysKeptOffline };
  await before.fetchQuery({ ...session, queryFn: () => 'parked' });
  await before.prefetchQuery({ ...session, queryFn: () => Promise.reject(new Error('offline')) });
  for (let city = 0; city < 30; city++) {
    await before.fetchQuery({
      queryKey: [city],
      queryFn: () => 'x'.repeat(100_000),
      ...keptOffline,
    });
    before.setQueryData([city], (data) => data, { updatedAt: Date.now() + city });
  }
  await persistQueryClientSave({ queryClient: before, ...persistOptions });
  before.clear();
  expect((await AsyncStorage.getItem('account:query-cache')).length).toBeLessThan(
    MAX_STORED_CHARACTERS,
  );

  const after = createQueryClient();
  await persistQueryClientRestore({ queryClient: after, ...persistOptions });
  expect(after.getQueryData(['session'])).toBe('parked');
  expect(after.getQueryData([29])).toHaveLength(100_000);
  expect(after.getQueryData([0])).toBeUndefined();
});
