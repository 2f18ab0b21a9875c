import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '../context/NoticeContext';

/** Asks before a screen with unsaved input is left. Call the result just before leaving on purpose. */
export function useDiscardGuard(unsaved) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useNotices();
  const allowed = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      allowed.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => void (allowed.current = true);
}
