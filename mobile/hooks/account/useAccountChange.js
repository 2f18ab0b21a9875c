import { useMutation } from '@tanstack/react-query';
import { changeAccount } from '../../api/account';
import { useAccount } from '../../context/AccountContext';

/** Saves a change to the profile. Changes are sent in turn, so the last answer holds them all. */
export function useAccountChange() {
  const { setUser } = useAccount();
  return useMutation({
    mutationFn: changeAccount,
    scope: { id: 'account' },
    onSuccess: setUser,
  });
}
