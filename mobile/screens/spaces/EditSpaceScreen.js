import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, LoadingState, Page, QueryState } from '../../components/kit';
import { useOwnSpaces } from '../../hooks/spaces/useOwnSpaces';
import { useSpaceDraft } from '../../hooks/spaces/useSpaceDraft';
import { SpaceForm } from './SpaceForm';

function Editor({ title, space }) {
  const draft = useSpaceDraft(space);
  if (draft.form) return <SpaceForm title={title} space={space} draft={draft} />;
  return (
    <Page title={title}>
      <LoadingState />
    </Page>
  );
}

export function EditSpaceScreen({ navigation, route }) {
  const { t } = useTranslation('spaces');
  const spaceId = route.params?.spaceId;
  const query = useOwnSpaces();
  const space = query.data?.find(({ id }) => id === spaceId);
  const title = t(spaceId ? 'edit.title' : 'host.add');
  // A drag along the weekly grid must not be taken for iOS's swipe back.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  if (space || !spaceId) return <Editor key={spaceId} title={title} space={space} />;
  return (
    <Page title={title}>
      <QueryState query={query}>
        {() => <ErrorState error={{ code: 'not_found' }} onRetry={query.refetch} />}
      </QueryState>
    </Page>
  );
}
