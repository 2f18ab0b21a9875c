import { useTranslation } from 'react-i18next';
import { useAccount } from '../context/AccountContext';
import { useNotices } from '../context/NoticeContext';
import { useStopActions } from './sessions/useStops';

/** Signs out, after sending any waiting Stop. If one cannot be sent, it asks first. */
export function useSignOut() {
  const { t } = useTranslation('sessions');
  const { signOut } = useAccount();
  const { confirm } = useNotices();
  const { flush } = useStopActions();
  const askAboutStop = () =>
    confirm({
      title: t('unsentStop.title'),
      message: t('unsentStop.message'),
      confirmLabel: t('unsentStop.confirm'),
      destructive: true,
    });
  return async () => {
    if (await flush().then(() => true, askAboutStop)) await signOut();
  };
}
