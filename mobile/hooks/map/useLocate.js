import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useNotices } from '../../context/NoticeContext';
import { usePosition } from '../../context/PositionContext';
import { useStableHandler } from './useStableHandler';

/**
 * `locate` is the driver's own request for their position, which leads to the setting where that is
 * blocked. `trouble` is `denied` or `lost`, until they `dismiss` it or search for a new `asked` place.
 */
export function useLocate(asked, onLocate) {
  const { t } = useTranslation('map');
  const { toast } = useNotices();
  const { status, locate: askAgain } = usePosition();
  const [askedBefore, setAskedBefore] = useState(asked);
  const [dismissed, setDismissed] = useState(false);

  const locate = useStableHandler(async () => {
    setAskedBefore(asked);
    setDismissed(false);
    onLocate();
    const answer = await askAgain();
    if (answer === 'granted') return;
    if (Platform.OS === 'web') toast(t('position.blocked'));
    else if (answer === 'blocked') await Linking.openSettings();
  });

  const troubled = !dismissed && asked === askedBefore && ['denied', 'lost'].includes(status);
  return { locate, trouble: troubled ? status : null, dismiss: () => setDismissed(true) };
}
