import { LANGUAGES } from '@kerbwise/rules/product';
import { useTranslation } from 'react-i18next';
import { useAccountChange } from '../../hooks/account/useAccountChange';
import { ErrorNote, Rows, Section, SelectField, SwitchRow } from '../kit';

// Each in its own words, so that it can be found from any other.
const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  sv: 'Svenska',
};
const AS_THE_PHONE = 'phone';
const NOTIFICATION_ICONS = { reminders: 'bell-outline', hostNews: 'home-outline' };

export function SettingsSection({ user }) {
  const { t } = useTranslation('account');
  const change = useAccountChange();
  const saving = change.isPending ? change.variables : {};
  const { language } = { ...user, ...saving };
  const wanted = { ...user.notifyPrefs, ...saving.notifyPrefs };
  return (
    <Section title={t('settings.title')}>
      <ErrorNote error={change.error} namespace="account" />
      <Rows>
        {Object.entries(NOTIFICATION_ICONS).map(([kind, icon]) => (
          <SwitchRow
            key={kind}
            icon={icon}
            label={t(`settings.${kind}`)}
            detail={t(`settings.${kind}Detail`)}
            value={wanted[kind] !== false}
            onChange={(value) => change.mutate({ notifyPrefs: { [kind]: value } })}
          />
        ))}
      </Rows>
      <SelectField
        label={t('settings.language')}
        value={language ?? AS_THE_PHONE}
        options={[
          { value: AS_THE_PHONE, label: t('settings.phoneLanguage') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        onChange={(value) => change.mutate({ language: value === AS_THE_PHONE ? null : value })}
      />
    </Section>
  );
}
