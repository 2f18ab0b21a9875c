import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

/** `back` is `{to, label}`. */
export function Page({ title, intro, actions, back, children }) {
  const { t } = useTranslation();
  useEffect(() => {
    document.title = t('windowTitle', { title });
  }, [t, title]);
  return (
    <div className="stack">
      {back && (
        <Link className="back" to={back.to}>
          {back.label}
        </Link>
      )}
      <div className="heading">
        <div>
          <h1>{title}</h1>
          {intro && <p className="muted">{intro}</p>}
        </div>
        {actions && <div className="row">{actions}</div>}
      </div>
      {children}
    </div>
  );
}

export function Card({ title, actions, children }) {
  const id = useId();
  return (
    <section className="card stack" aria-labelledby={title && id}>
      {title && (
        <div className="heading">
          <h2 id={id}>{title}</h2>
          {actions && <div className="row">{actions}</div>}
        </div>
      )}
      {children}
    </section>
  );
}
