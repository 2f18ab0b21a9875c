import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import sv from './sv';

export default { en, de, fr, es, sv };
