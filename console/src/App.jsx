import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, Route, Routes } from 'react-router';
import { api } from './api/client.js';
import { readToken, storeToken, watchToken } from './api/token.js';
import { Frame } from './components/Frame.jsx';
import { Loaded, Message, Page } from './components/index.js';
import { useResource } from './hooks/index.js';
import { SignInPage } from './pages/account/SignInPage.jsx';
import { PAGES } from './pages/index.js';

const MENU = PAGES.filter((page) => page.menu);

async function signOut() {
  // The token is forgotten here even if the server cannot be told.
  await api.post('/auth/sign-out').catch(() => {});
  storeToken(null);
}

function Notice({ kind }) {
  const { t } = useTranslation();
  return (
    <Page title={t(`${kind}.title`)}>
      <Message>{t(`${kind}.text`)}</Message>
    </Page>
  );
}

function OperatorRoutes() {
  return (
    <Routes>
      {MENU.length > 0 && <Route index element={<Navigate to={MENU[0].path} replace />} />}
      {PAGES.map(({ path, Component }) => (
        <Route key={path} path={path} Component={Component} />
      ))}
      <Route path="*" element={<Notice kind="missing" />} />
    </Routes>
  );
}

function SignedIn() {
  const account = useResource('/account');
  return (
    <Frame user={account.data} menu={account.data?.operator ? MENU : []} onSignOut={signOut}>
      <Loaded query={account}>
        {(user) => (user.operator ? <OperatorRoutes /> : <Notice kind="notOperator" />)}
      </Loaded>
    </Frame>
  );
}

export function App({ signInFault }) {
  const token = useSyncExternalStore(watchToken, readToken);
  return token ? (
    <SignedIn key={token} />
  ) : (
    <Frame>
      <SignInPage fault={signInFault} />
    </Frame>
  );
}
