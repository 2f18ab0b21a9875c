import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useNotices } from '../context/NoticeContext';
import { shareFile, shareText } from '../utils/share';

/** `copy(text)`, `share({title, text})` and `shareFile({name, mimeType, text})`, with their notices. */
export function useShare() {
  const { t } = useTranslation();
  const { toast } = useNotices();
  const sayFailed = () => toast(t('share.failed'));

  const copy = (text) =>
    Clipboard.setStringAsync(text).then(
      (copied) => (copied ? toast(t('share.copied')) : sayFailed()),
      sayFailed,
    );

  return {
    copy,
    share: (content) =>
      shareText(content).then((shared) => shared || copy(content.text), sayFailed),
    shareFile: (file) => shareFile(file).catch(sayFailed),
  };
}
