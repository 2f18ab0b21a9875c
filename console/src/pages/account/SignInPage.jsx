import { useTranslation } from 'react-i18next';
import { ActionButton, Message, Page } from '../../components/index.js';
import { beginSignIn } from './signIn.js';

/** `fault` says why the last attempt failed. */
export function SignInPage({ fault }) {
  const { t } = useTranslation('account');
  return (
    <div className="card narrow">
      <Page title={t('signIn.title')} intro={t('signIn.intro')}>
        {fault && <Message tone="bad">{fault}</Message>}
        <ActionButton kind="primary" action={beginSignIn}>
          {t('signIn.button')}
        </ActionButton>
      </Page>
    </div>
  );
}
