import { createContext, useContext, useEffect, useMemo, useState } from 'react';

const TOAST_MS = 4000;
const ACTION_TOAST_MS = 12_000;
const NoticeActions = createContext(null);
const ShownNotices = createContext(null);

export function NoticeProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [questions, setQuestions] = useState([]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.onAction ? ACTION_TOAST_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo(() => {
    const confirm = (content) =>
      new Promise((resolve) => {
        const question = {
          ...content,
          answer(agreed) {
            setQuestions((waiting) => waiting.filter((other) => other !== question));
            resolve(agreed);
          },
        };
        setQuestions((waiting) => [...waiting, question]);
      });
    return {
      toast: (message, action) => setToast({ message, ...action }),
      confirm,
      inform: (content) => confirm({ ...content, informing: true }),
    };
  }, []);

  const shown = useMemo(
    () => ({ toast, hideToast: () => setToast(null), question: questions[0] }),
    [toast, questions],
  );
  return (
    <NoticeActions value={actions}>
      <ShownNotices value={shown}>{children}</ShownNotices>
    </NoticeActions>
  );
}

/**
 * `toast(message, {actionLabel, onAction})`, `await inform({title, message})`, and
 * `await confirm({title, message, confirmLabel, cancelLabel, destructive})`, which gives a boolean.
 */
export const useNotices = () => useContext(NoticeActions);

export const useShownNotices = () => useContext(ShownNotices);
