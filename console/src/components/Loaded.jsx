import { useTranslation } from 'react-i18next';
import { Button } from './Button.jsx';
import { Message } from './content.jsx';

/** Gives `children(data)` once a query has data. `empty` is the text for an empty list. */
export function Loaded({ query, empty, children }) {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = query;
  return (
    <>
      {error && (
        <Message tone="bad">
          <span>
            {error.message} {data !== undefined && t('outdated')}
          </span>
          <Button busy={isFetching} onClick={() => refetch()}>
            {t('retry')}
          </Button>
        </Message>
      )}
      {data === undefined && !error && (
        <p className="placeholder" role="status">
          {t('loading')}
        </p>
      )}
      {data !== undefined &&
        (empty && data.length === 0 ? <p className="placeholder">{empty}</p> : children(data))}
    </>
  );
}
