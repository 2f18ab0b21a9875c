import { isApproved, needsReview } from '@kerbwise/rules/space';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeSpace, createSpace, moveSpace, removeSpace } from '../../api/spaces';
import { useNotices } from '../../context/NoticeContext';
import { serverNow } from '../../utils/clock';
import { errorText } from '../../utils/i18n';
import { differences, readForm } from '../../utils/spaces/form';
import { useFormat } from '../useFormat';
import { useOpenTab } from '../useOpenTab';
import { useSpaceChange } from './useOwnSpaces';

/** Save, Submit and Delete for a space's form. `faults` show from the first attempt on. */
export function useSpaceSaving(space, draft, onFaults) {
  const { t } = useTranslation('spaces');
  const format = useFormat();
  const { toast, confirm, inform } = useNotices();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { mutateAsync: send } = useSpaceChange((call) => call());
  const [attempt, setAttempt] = useState(null);
  const [busy, setBusy] = useState(null);

  function explain(title, error) {
    const bookings = (error.body?.bookings ?? []).map(
      ({ plate, start, leaveBy }) => `${plate}: ${format.range(start, leaveBy, space.timezone)}`,
    );
    const message = [errorText(error, { namespace: 'spaces' }), ...bookings].join('\n\n');
    inform({ title: t(title), message });
  }

  async function run(action, failure, work) {
    setBusy(action);
    try {
      await work();
      await draft.forget();
      if (navigation.isFocused()) openTab('Host');
    } catch (error) {
      explain(failure, error);
    } finally {
      setBusy(null);
    }
  }

  const agreesToReview = () =>
    confirm({
      title: t('edit.reviewTitle'),
      message: t('edit.reviewMessage'),
      confirmLabel: t('edit.reviewConfirm'),
    });

  async function store(fields, submitting) {
    const { id, status } = await send(() =>
      space ? changeSpace(space.id, differences(space, fields)) : createSpace(fields, draft.key),
    );
    if (!submitting) return toast(t(status === 'draft' ? 'edit.savedDraft' : 'edit.saved'));
    // The space is saved by now, so a failure to submit must not keep the form open.
    await send(() => moveSpace(id, 'submit')).then(
      () => toast(t('steps.submitDone')),
      (error) => explain('edit.notSubmitted', error),
    );
  }

  /** `action` is `save` or `submit`. */
  async function save(action) {
    const submitting = action === 'submit';
    const { fields, faults } = readForm(draft.form, { nowMs: serverNow(), submitting });
    setAttempt({ submitting });
    if (Object.keys(faults).length > 0) return onFaults(faults);
    if (space && isApproved(space) && needsReview(space, fields) && !(await agreesToReview()))
      return;
    await run(action, 'edit.notSaved', () => store(fields, submitting));
  }

  async function remove() {
    const agreed = await confirm({
      title: t('edit.deleteTitle'),
      message: t('edit.deleteMessage', { title: space.title }),
      confirmLabel: t('actions.delete'),
      destructive: true,
    });
    if (agreed) await run('delete', 'edit.notDeleted', () => send(() => removeSpace(space.id)));
  }

  const faults = attempt ? readForm(draft.form, { nowMs: serverNow(), ...attempt }).faults : {};
  const errors = Object.entries(faults).map(([input, fault]) => [input, t(`faults.${fault}`)]);
  return { errors: Object.fromEntries(errors), busy, save, remove };
}
