import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { moveSpace, photoSource } from '../../api/spaces';
import { Button, EmptyState, Page, QueryState, Stack, Text } from '../../components/kit';
import { SpaceCard } from '../../components/spaces/SpaceCard';
import { useNotices } from '../../context/NoticeContext';
import { useRefetchOnNews, useSeenNews, useUnseenNews } from '../../hooks/spaces/useHostNews';
import { useOwnSpaces, useSpaceChange } from '../../hooks/spaces/useOwnSpaces';
import { errorText } from '../../utils/i18n';
import { space as spacing } from '../../utils/theme';

const isDecision = (item) => !item.sessionId;
const Gap = () => <View style={styles.gap} />;

export function HostScreen({ navigation }) {
  const { t } = useTranslation('spaces');
  const { toast, inform } = useNotices();
  const query = useOwnSpaces();
  const news = useUnseenNews();
  const move = useSpaceChange(({ id, step }) => moveSpace(id, step));
  useRefetchOnNews(query.refetch);
  useSeenNews(isDecision);

  const addSpace = () => navigation.navigate('EditSpace');
  const earnings = {
    icon: 'wallet-outline',
    label: t('host.earnings'),
    onPress: () => navigation.navigate('Earnings'),
  };

  const takeStep = (id, step) =>
    move.mutateAsync({ id, step }).then(
      () => toast(t(`steps.${step}Done`)),
      (error) =>
        inform({ title: t('steps.failed'), message: errorText(error, { namespace: 'spaces' }) }),
    );

  const renderSpace = ({ item: space }) => (
    <SpaceCard
      space={space}
      cover={space.photoLinks[0] && photoSource(space.photoLinks[0], 'small')}
      news={news.filter((item) => item.spaceId === space.id && !isDecision(item)).length}
      busy={move.isPending && move.variables.id === space.id}
      onEdit={() => navigation.navigate('EditSpace', { spaceId: space.id })}
      onBookings={() => navigation.navigate('SpaceBookings', { spaceId: space.id })}
      onStep={(step) => takeStep(space.id, step)}
    />
  );

  if (!query.data?.length) {
    return (
      <Page>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="home-plus-outline"
              title={t('host.emptyTitle')}
              message={t('host.emptyMessage')}
              actionLabel={t('host.add')}
              onAction={addSpace}
            >
              <Button variant="plain" {...earnings} />
            </EmptyState>
          )}
        </QueryState>
      </Page>
    );
  }

  const heading = (
    <Stack style={styles.heading}>
      <Text variant="large" role="heading" aria-level={1}>
        {t('host.title')}
      </Text>
      <QueryState query={query}>
        {() => (
          <Stack row wrap gap="s">
            <Button icon="plus" label={t('host.add')} onPress={addSpace} style={styles.action} />
            <Button variant="secondary" style={styles.action} {...earnings} />
          </Stack>
        )}
      </QueryState>
    </Stack>
  );

  return (
    <Page grey>
      {({ contentStyle }) => (
        <FlashList
          data={query.data}
          keyExtractor={({ id }) => id}
          renderItem={renderSpace}
          ListHeaderComponent={heading}
          ItemSeparatorComponent={Gap}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentStyle}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.l },
  action: { flexGrow: 1 },
  gap: { height: spacing.m },
});
