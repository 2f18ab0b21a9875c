import { useAccount } from '../context/AccountContext';

/** Signs out, asking first if that would lose something. */
export const useSignOut = () => useAccount().signOut;
