import { useTranslation } from 'react-i18next';
import { storeToken } from '../../api/token.js';
import { ActionButton, Page } from '../../components/index.js';
import { obtainToken } from './signIn.js';

export function SignInPage() {
  const { t } = useTranslation('account');
  return (
    <div className="card narrow">
      <Page title={t('signIn.title')} intro={t('signIn.intro')}>
        <ActionButton kind="primary" action={obtainToken} onDone={storeToken}>
          {t('signIn.button')}
        </ActionButton>
      </Page>
    </div>
  );
}
