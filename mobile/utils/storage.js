import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNT_PREFIX = 'account:';

/**
 * A JSON value under a key of its own, stored as `{version, value}`. It is the account's, and goes
 * at sign-out, unless `scope` is 'device'. `upgrade(value, version)` reads other versions.
 */
export function storedValue(name, { version, scope = 'account', upgrade = () => null }) {
  const key = `${scope}:${name}`;
  return {
    async read() {
      const stored = JSON.parse(await AsyncStorage.getItem(key));
      if (!stored) return null;
      return stored.version === version ? stored.value : upgrade(stored.value, stored.version);
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify({ version, value })),
    clear: () => AsyncStorage.removeItem(key),
  };
}

export async function clearAccountStorage() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ACCOUNT_PREFIX));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
