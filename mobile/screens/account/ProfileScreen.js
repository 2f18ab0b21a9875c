import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionDialog } from '../../components/account/DeletionDialog';
import { NameDialog } from '../../components/account/NameDialog';
import { SettingsSection } from '../../components/account/SettingsSection';
import { Button, IconButton, Page, Row, Rows, Stack, Text } from '../../components/kit';
import { useAccount } from '../../context/AccountContext';
import { useServerConfig } from '../../hooks/useServerConfig';
import { useSignOut } from '../../hooks/useSignOut';
import { ClimateCounter } from '../climate/ClimateCounter';

const LINKS = [
  { screen: 'Vehicles', icon: 'car-outline', title: 'vehicles:title' },
  { screen: 'History', icon: 'history', title: 'sessions:history.title' },
  { screen: 'Coverage', icon: 'earth', title: 'map:coverage.title' },
];
const SANDBOX_LINK = { screen: 'Sandbox', icon: 'flask-outline', title: 'sandbox:title' };

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { user } = useAccount();
  const { sandboxControls, build } = useServerConfig();
  const signOut = useSignOut();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  return (
    <Page title={t('common:profile')}>
      <Stack row>
        <Stack grow gap="xs">
          <Text variant="title">{user.displayName}</Text>
          <Text color="secondary">{user.email}</Text>
        </Stack>
        <IconButton
          icon="pencil-outline"
          variant="grey"
          label={t('name.edit')}
          onPress={() => setDialog('name')}
        />
      </Stack>
      <ClimateCounter />
      <Rows>
        {(sandboxControls ? [...LINKS, SANDBOX_LINK] : LINKS).map(({ screen, icon, title }) => (
          <Row
            key={screen}
            icon={icon}
            label={t(title)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Rows>
      <SettingsSection user={user} />
      <Button variant="secondary" label={t('signOut')} onPress={signOut} />
      <Button
        variant="destructive"
        label={t('deletion.title')}
        onPress={() => setDialog('deletion')}
      />
      {Boolean(build) && (
        <Text variant="caption" center>
          {t('build', { build })}
        </Text>
      )}
      {dialog === 'name' && <NameDialog name={user.displayName} onClose={closeDialog} />}
      {dialog === 'deletion' && <DeletionDialog onClose={closeDialog} />}
    </Page>
  );
}
