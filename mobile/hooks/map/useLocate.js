import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useNotices } from '../../context/NoticeContext';
import { usePosition } from '../../context/PositionContext';

/** The driver's own request for their position. Where it is blocked, leads to the setting. */
export function useLocate(onAsk) {
  const { t } = useTranslation('map');
  const { toast } = useNotices();
  const { locate } = usePosition();
  return async () => {
    onAsk();
    const answer = await locate();
    if (answer === 'granted') return;
    if (Platform.OS === 'web') toast(t('position.blocked'));
    else if (answer === 'blocked') await Linking.openSettings();
  };
}
