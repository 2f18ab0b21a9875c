import { useTranslation } from 'react-i18next';
import { Button, Page, Row, Rows, Text } from '../../components/kit';
import { useAccount } from '../../context/AccountContext';
import { useServerConfig } from '../../hooks/useServerConfig';
import { useSignOut } from '../../hooks/useSignOut';
import { ClimateCounter } from '../climate/ClimateCounter';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { user } = useAccount();
  const { sandboxControls } = useServerConfig();
  const signOut = useSignOut();
  return (
    <Page title={t('common:profile')}>
      <Text variant="title">{user.displayName}</Text>
      <ClimateCounter />
      <Rows>
        <Row
          icon="car-outline"
          label={t('vehicles:title')}
          onPress={() => navigation.navigate('Vehicles')}
        />
        {sandboxControls && (
          <Row
            icon="flask-outline"
            label={t('sandbox:title')}
            onPress={() => navigation.navigate('Sandbox')}
          />
        )}
      </Rows>
      <Button variant="destructive" label={t('signOut')} onPress={signOut} />
    </Page>
  );
}
