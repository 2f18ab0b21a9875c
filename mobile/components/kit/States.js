import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { errorText } from '../../utils/i18n';
import { colors, radii, space } from '../../utils/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Note } from './Note';
import { Text } from './Text';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('states.loading')} size="large" color={colors.brand} />
    </View>
  );
}

/** Says what is missing and what to do next. `children` go below the action. */
export function EmptyState({ icon, title, message, actionLabel, onAction, children }) {
  return (
    <View style={styles.state}>
      <View style={styles.outerDisc}>
        <View style={styles.innerDisc}>
          <Icon name={icon} size={36} />
        </View>
      </View>
      <Text variant="title" role="heading" aria-level={2} center>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="secondary" center>
          {message}
        </Text>
      )}
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry, namespace }) {
  const { t } = useTranslation();
  const offline = error?.code === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(offline ? 'states.offline' : 'states.failed')}
      message={errorText(error, { namespace })}
      actionLabel={t('actions.retry')}
      onAction={onRetry}
    />
  );
}

/**
 * Gives a query's data to `children`, a function, for as long as there is any. Before that it shows
 * the spinner or the failure. When offline, the page's banner says that the data may be old.
 */
export function QueryState({ query, namespace, children }) {
  const { t } = useTranslation();
  const { data, error } = query;
  const retry = () => query.refetch();
  if (data === undefined) {
    return error ? (
      <ErrorState error={error} namespace={namespace} onRetry={retry} />
    ) : (
      <LoadingState />
    );
  }
  return (
    <>
      {error && error.code !== 'offline' && (
        <Note tone="amber" title={t('states.notUpdated')} message={errorText(error, { namespace })}>
          <Button compact variant="secondary" label={t('actions.retry')} onPress={retry} />
        </Note>
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.gutter,
  },
  outerDisc: { padding: space.l, borderRadius: radii.pill, backgroundColor: colors.brand8 },
  innerDisc: { padding: space.l, borderRadius: radii.pill, backgroundColor: colors.brand12 },
  action: { marginTop: space.s, minWidth: 180, maxWidth: '100%' },
});
