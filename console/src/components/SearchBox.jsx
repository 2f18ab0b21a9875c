import { useTranslation } from 'react-i18next';
import { Button } from './Button.jsx';

/** Calls `onSearch(text)` on Enter or the button, with undefined for no text. */
export function SearchBox({ label, defaultValue, onSearch }) {
  const { t } = useTranslation();
  function submit(event) {
    event.preventDefault();
    onSearch(event.currentTarget.elements.q.value.trim() || undefined);
  }
  return (
    <form className="row search" role="search" aria-label={label} onSubmit={submit}>
      <input
        name="q"
        type="search"
        aria-label={label}
        placeholder={label}
        defaultValue={defaultValue}
      />
      <Button type="submit">{t('search')}</Button>
    </form>
  );
}
