import { SPACE_LIMITS } from '@kerbwise/rules/space';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  Button,
  ChoiceChips,
  Note,
  Page,
  Section,
  Stack,
  Text,
  TextField,
} from '../../components/kit';
import { PhotoFields } from '../../components/spaces/PhotoFields';
import { PriceFields } from '../../components/spaces/PriceFields';
import { RejectionNote } from '../../components/spaces/SpaceCard';
import { TimeFields } from '../../components/spaces/TimeFields';
import { usePhotoUploads } from '../../hooks/spaces/usePhotoUploads';
import { useSpaceSaving } from '../../hooks/spaces/useSpaceSaving';
import { useFrameInsets } from '../../hooks/useFrameInsets';
import { useServerConfig } from '../../hooks/useServerConfig';
import { serverNow } from '../../utils/clock';
import { eventTimes } from '../../utils/spaces/form';
import { AddressFields } from './AddressFields';
import { NearbyPrices } from './NearbyPrices';

// The form's sections from the top, each with the inputs that can be at fault in it.
const SECTIONS = {
  where: /^(address|pin)$/,
  about: /^(title|capacity)$/,
  price: /Minor$/,
  when: /^(event|availability|blockedDates)/,
  photos: /^photos$/,
  notes: /^(rules|accessNotes)$/,
};

export function SpaceForm({ title, space, draft }) {
  const { t } = useTranslation('spaces');
  const { form, change } = draft;
  const { commissionBasisPoints } = useServerConfig();
  const { top } = useFrameInsets();
  const scroller = useRef(null);
  const sectionViews = useRef({});
  const uploads = usePhotoUploads(space, form, change);
  const { errors, busy, save, remove } = useSpaceSaving(space, draft, showFirstFault);
  const canSubmit = !space || ['draft', 'rejected'].includes(space.status);
  const parts = { form, change, errors };

  function showFirstFault(faults) {
    const [name] = Object.entries(SECTIONS).find(([, inputs]) =>
      Object.keys(faults).some((input) => inputs.test(input)),
    );
    Keyboard.dismiss();
    sectionViews.current[name].measureLayout(scroller.current.getInnerViewRef(), (x, y) =>
      scroller.current.scrollTo({ y: y - top }),
    );
  }

  const section = (name, content) => (
    <View collapsable={false} ref={(view) => void (sectionViews.current[name] = view)}>
      <Section title={t(`sections.${name}`)}>{content}</Section>
    </View>
  );

  const input = (name, props) => (
    <TextField
      label={t(`inputs.${name}`)}
      hint={t(`hints.${name}`)}
      error={errors[name]}
      maxLength={SPACE_LIMITS[name]}
      value={form[name]}
      onChangeText={(text) => change({ [name]: text })}
      {...props}
    />
  );

  const action = (name, label, variant) => (
    <Button
      label={label}
      variant={variant}
      busy={busy === name}
      disabled={Boolean(busy) || uploads.waiting > 0}
      onPress={() => save(name)}
      style={styles.action}
    />
  );

  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Text variant="small" color="red" center>
          {t('edit.checkFields')}
        </Text>
      )}
      <Stack row gap="s">
        {action('save', t('actions.save'), canSubmit ? 'secondary' : 'primary')}
        {canSubmit && action('submit', t('steps.submit'), 'primary')}
      </Stack>
    </>
  );

  return (
    <Page title={title} footer={footer} scrollRef={scroller} offlineBanner={t('edit.offline')}>
      <RejectionNote space={space} />
      {draft.restored && (
        <Note icon="history" message={t('edit.restored')}>
          <Button compact variant="secondary" label={t('edit.discard')} onPress={draft.discard} />
        </Note>
      )}
      {section('where', <AddressFields {...parts} />)}
      {section(
        'about',
        <Stack gap="l">
          {input('title')}
          <ChoiceChips
            label={t('inputs.type')}
            options={[
              { value: 'permanent', icon: 'home-outline', label: t('type.permanent') },
              { value: 'event', icon: 'calendar-star', label: t('type.event') },
            ]}
            value={form.type}
            onChange={(type) => change({ type, eventStart: eventTimes(form, serverNow()).startMs })}
          />
          {input('capacity', { inputMode: 'numeric', maxLength: 4 })}
        </Stack>,
      )}
      {section(
        'price',
        <PriceFields
          basisPoints={commissionBasisPoints}
          nearby={form.pin && <NearbyPrices pin={form.pin} ownLocationId={space?.locationId} />}
          {...parts}
        />,
      )}
      {section('when', <TimeFields {...parts} />)}
      {section(
        'photos',
        <PhotoFields uploads={uploads} onChange={(photos) => change({ photos })} />,
      )}
      {section(
        'notes',
        <Stack gap="l">
          {input('rules', { multiline: true })}
          {input('accessNotes', { multiline: true })}
        </Stack>,
      )}
      {space && (
        <Button
          variant="destructive"
          label={t('edit.delete')}
          busy={busy === 'delete'}
          onPress={remove}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1 },
});
