import { PRODUCT_NAME } from '@kerbwise/rules/product';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';

const isOnline = () => onlineManager.isOnline();

export function Frame({ user, menu = [], onSignOut, children }) {
  const { t } = useTranslation();
  const online = useSyncExternalStore(onlineManager.subscribe, isOnline);
  return (
    <>
      <header className="bar">
        <p className="wordmark">
          {PRODUCT_NAME} <span>{t('console')}</span>
        </p>
        {user && <span>{user.displayName}</span>}
        {onSignOut && (
          <button type="button" className="button on-bar" onClick={onSignOut}>
            {t('signOut')}
          </button>
        )}
      </header>
      <div className="workspace">
        {menu.length > 0 && (
          <nav className="menu" aria-label={t('menu')}>
            {menu.map((page) => (
              <NavLink key={page.path} to={page.path}>
                {t(page.menu)}
              </NavLink>
            ))}
          </nav>
        )}
        <main>
          {!online && (
            <p className="banner" role="status">
              {t('offline')}
            </p>
          )}
          {children}
        </main>
      </div>
    </>
  );
}
