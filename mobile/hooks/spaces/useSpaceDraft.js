import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { BLANK_FORM, differences, formOf } from '../../utils/spaces/form';
import { storedValue } from '../../utils/storage';

// `key` lets a new space be sent twice and made once.
const freshDraft = () => ({ key: randomUUID(), changes: {} });

/**
 * The form of a space, or of a new one. What the host changes is kept on the phone until it is
 * saved or discarded. `form` is null until that has been read.
 */
export function useSpaceDraft(space) {
  const name = `space-draft:${space?.id ?? 'new'}`;
  const stored = useMemo(() => storedValue(name, { version: 1 }), [name]);
  const saved = useMemo(() => (space ? formOf(space) : BLANK_FORM), [space]);
  const [draft, setDraft] = useState(null);
  // Read outside rendering, so that an upload that ends after the screen has closed is kept too.
  const latest = useRef(null);

  useEffect(() => {
    const show = (kept) =>
      setDraft((latest.current = kept ? { ...kept, restored: true } : freshDraft()));
    stored.read().then(show, () => show(null));
  }, [stored]);

  /** Takes some of the form's values, or a function from the form to them. */
  const change = useCallback(
    (update) => {
      const { key, changes: earlier, restored } = latest.current;
      const values = typeof update === 'function' ? update({ ...saved, ...earlier }) : update;
      const changes = differences(saved, { ...earlier, ...values });
      setDraft((latest.current = { key, changes, restored }));
      // A full disk costs only the safety copy.
      (Object.keys(changes).length > 0 ? stored.write({ key, changes }) : stored.clear()).catch(
        () => {},
      );
    },
    [saved, stored],
  );

  return {
    form: draft && { ...saved, ...draft.changes },
    key: draft?.key,
    restored: Boolean(draft?.restored),
    change,
    forget: stored.clear,
    discard() {
      setDraft((latest.current = freshDraft()));
      return stored.clear();
    },
  };
}
