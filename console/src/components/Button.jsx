import { api } from '../api/client.js';
import { useAction } from '../hooks/index.js';

/** `kind` is `primary`, `secondary` or `danger`. */
export function Button({ kind = 'secondary', busy = false, disabled, ...props }) {
  return (
    <button
      type="button"
      className={`button ${kind}`}
      aria-busy={busy}
      disabled={busy || disabled}
      {...props}
    />
  );
}

/** Calls `action()` on a click, and shows its refusal beside itself. */
export function ActionButton({ action, onDone, ...props }) {
  const { mutateAsync, isPending, error } = useAction(action);
  return (
    <span className="action">
      <Button busy={isPending} onClick={() => mutateAsync().then(onDone, () => {})} {...props} />
      {error && (
        <span className="fault" role="alert">
          {error.message}
        </span>
      )}
    </span>
  );
}

/** Saves the answer to `GET path`, which a plain link could not ask for with the token. */
export function DownloadButton({ path, params, filename, ...props }) {
  async function save() {
    const href = URL.createObjectURL(await api.get(path, { params, responseType: 'blob' }));
    Object.assign(document.createElement('a'), { href, download: filename }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  }
  return <ActionButton action={save} {...props} />;
}
