import { useEffect, useId, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.jsx';

/** Open for as long as it is rendered. */
export function Dialog({ title, onClose, children }) {
  const { t } = useTranslation();
  const element = useRef();
  const id = useId();
  useEffect(() => element.current.showModal(), []);
  return createPortal(
    <dialog ref={element} aria-labelledby={id} onClose={onClose}>
      <div className="stack">
        <h2 id={id}>{title}</h2>
        {children}
      </div>
      <button
        type="button"
        className="close"
        aria-label={t('close')}
        onClick={() => element.current.close()}
      >
        ×
      </button>
    </dialog>,
    document.body,
  );
}

/** A button that opens a dialog. `children` is a function that is given `close`. */
export function DialogButton({ label, title = label, children, ...props }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button onClick={() => setOpen(true)} {...props}>
        {label}
      </Button>
      {open && (
        <Dialog title={title} onClose={close}>
          {children(close)}
        </Dialog>
      )}
    </>
  );
}
