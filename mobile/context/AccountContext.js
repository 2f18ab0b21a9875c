import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { getAccount, obtainToken, revokeToken } from '../api/account';
import { setBearer } from '../api/client';
import { restoreClock } from '../utils/clock';
import { i18n, languageFor } from '../utils/i18n';
import { notifier } from '../utils/notifier';
import { clearAccountStorage, storedValue } from '../utils/storage';
import { tokenStore } from '../utils/tokenStore';

const AccountContext = createContext(null);

// Whose data the phone holds. It outlasts a refused token, so that the same user loses nothing.
const storedUser = storedValue('user', { version: 1 });

function createAccountActions(queryClient, setState) {
  let currentToken = null;

  function show(token, user, expired = false) {
    currentToken = token;
    setBearer(token && { token, onRefused });
    i18n.changeLanguage(languageFor(user));
    setState({ ready: true, user: token ? user : null, expired });
  }

  async function onRefused() {
    setBearer(null);
    await tokenStore.clear();
    show(null, await storedUser.read(), true);
  }

  async function wipe() {
    queryClient.clear();
    await Promise.all([clearAccountStorage(), notifier.cancelAll()]);
  }

  /** Takes the user as the server last gave it, such as after saving the profile. */
  async function setUser(user) {
    if (!currentToken) return;
    show(currentToken, user);
    await storedUser.write(user);
  }

  /** Leaves without telling the server, as after the account was deleted. */
  async function forgetAccount() {
    show(null, null);
    await Promise.all([tokenStore.clear(), wipe()]);
  }

  return {
    setUser,
    forgetAccount,
    async restore() {
      const reads = await Promise.allSettled([
        tokenStore.read(),
        storedUser.read(),
        restoreClock(),
      ]);
      const [token, user] = reads.map(({ value }) => value);
      show(user ? token : null, user);
      if (!currentToken) return;
      const fresh = await getAccount().catch(() => null);
      if (fresh && currentToken === token) await setUser(fresh);
    },
    async signIn(...options) {
      const granted = await obtainToken(...options);
      if (!granted) return;
      if ((await storedUser.read())?.id !== granted.user.id) await wipe();
      await storedUser.write(granted.user);
      await tokenStore.write(granted.token);
      show(granted.token, granted.user);
    },
    async signOut() {
      // Signing out works offline too: a token that nobody holds just lapses.
      revokeToken().catch(() => {});
      await forgetAccount();
    },
  };
}

export function AccountProvider({ children }) {
  const queryClient = useQueryClient();
  const [state, setState] = useState({ ready: false, user: null, expired: false });
  const [actions] = useState(() => createAccountActions(queryClient, setState));
  useEffect(() => void actions.restore(), [actions]);
  const account = useMemo(() => ({ ...state, ...actions }), [state, actions]);
  return <AccountContext value={account}>{state.ready && children}</AccountContext>;
}

/** `{user, expired, signIn, signOut, setUser, forgetAccount}`. `user` is null when signed out. */
export const useAccount = () => useContext(AccountContext);
