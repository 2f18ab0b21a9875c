import { api } from '../../api/client.js';
import { DialogButton, Form } from '../../components/index.js';

/** Asks before it posts `body`, and the values of any fields among its children, to `path`. */
export function ConfirmButton({ label, submitLabel = label, kind, path, body, children }) {
  return (
    <DialogButton label={label} kind={kind}>
      {(close) => (
        <Form
          action={(values) => api.post(path, { ...body, ...values })}
          submitLabel={submitLabel}
          kind={kind}
          onDone={close}
        >
          {children}
        </Form>
      )}
    </DialogButton>
  );
}
