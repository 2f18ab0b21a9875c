import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteAccount, getDeletionBlockers } from '../../api/account';
import { useAccount } from '../../context/AccountContext';
import { useNotices } from '../../context/NoticeContext';

/** The query of what blocks deletion, and the mutation that deletes, which takes `forfeit`. */
export function useAccountDeletion() {
  const { t } = useTranslation('account');
  const { forgetAccount } = useAccount();
  const { toast } = useNotices();
  const blockers = useQuery({
    queryKey: ['deletion-blockers'],
    queryFn: getDeletionBlockers,
    gcTime: 0,
  });
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onError: ({ code }) => code === 'deletion_blocked' && blockers.refetch(),
    async onSuccess() {
      await forgetAccount();
      toast(t('deletion.done'));
    },
  });
  return { blockers, deletion };
}
