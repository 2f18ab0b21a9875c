import { useTranslation } from 'react-i18next';
import { formatFor } from '../utils/format';

/** Money, times, durations and the like in the current language. */
export const useFormat = () => formatFor(useTranslation().i18n.language);
