import { isOpen } from '@kerbwise/rules/session';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { outcomeUnknown } from '../../api/client';
import { findSessionByKey, startSession } from '../../api/sessions';
import { keys, rememberSession } from './sessionCache';
import { quoteKey } from './useQuote';
import { useStopActions } from './useStops';

const ASK_AGAIN_MS = 3000;

/**
 * Confirm, and what came of it. `outcome` is one of:
 *
 *   {kind: 'failed', session}        the payment or the provider said no
 *   {kind: 'repriced', previous, quote}   the terms have changed
 *   {kind: 'refused', error}         nothing was started
 *   {kind: 'unknown'}                no answer came, and the server cannot be asked yet
 */
export function useConfirm({ request, quote, vehicleId, onParked }) {
  const queryClient = useQueryClient();
  const { flush } = useStopActions();
  const choices = JSON.stringify([request, vehicleId]);
  const [last, setLast] = useState(null);
  const setOutcome = (outcome) => setLast({ outcome, choices });
  // The key stays with an order until its outcome is known, so that a second tap cannot park twice.
  const [unanswered, setUnanswered] = useState(null);
  // The terms first shown. A quote that changes by itself under the thumb still needs a second tap.
  const [terms, setTerms] = useState(null);
  if (quote && terms === null) setTerms(quote.terms);
  const tapped = useRef(false);

  async function settle(session) {
    setUnanswered(null);
    await rememberSession(queryClient, session);
    if (isOpen(session) || session.state === 'ended') onParked(session);
    else setOutcome({ kind: 'failed', session });
  }

  async function askWhatHappened({ key, error }) {
    const session = await findSessionByKey(key).catch(() => undefined);
    if (session) await settle(session);
    else setOutcome(session === null ? { kind: 'refused', error } : { kind: 'unknown' });
  }

  async function onRefusal(error) {
    const { session, quote: changed } = error.body;
    setUnanswered(null);
    if (session) return settle(session);
    if (error.code === 'price_changed') {
      await queryClient.cancelQueries({ queryKey: quoteKey(request) });
      queryClient.setQueryData(quoteKey(request), changed);
      setTerms(changed.terms);
      return setOutcome({ kind: 'repriced', previous: quote, quote: changed });
    }
    setOutcome({ kind: 'refused', error });
    for (const queryKey of [keys.open, keys.balance, quoteKey(request)])
      queryClient.invalidateQueries({ queryKey });
  }

  async function send() {
    // The car may still count as parked until its last Stop has arrived.
    await flush();
    const order = { ...request, vehicleId, terms };
    const body = JSON.stringify(order);
    const key = unanswered?.body === body ? unanswered.key : randomUUID();
    try {
      await settle(await startSession(order, key));
    } catch (error) {
      if (!outcomeUnknown(error)) return onRefusal(error);
      setUnanswered({ key, body, error });
      await askWhatHappened({ key, error });
    }
  }

  const sending = useMutation({
    mutationFn: send,
    onError: (error) => setOutcome({ kind: 'refused', error }),
    onSettled: () => void (tapped.current = false),
  });

  // A request that was slow rather than lost may still arrive, so the asking goes on.
  const askAgain = useEffectEvent(() => askWhatHappened(unanswered));
  const asking = unanswered !== null && !sending.isPending;
  useEffect(() => {
    if (!asking) return;
    const timer = setInterval(() => askAgain(), ASK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [asking]);

  return {
    // An answer is about the choices that were confirmed, and goes when they change.
    outcome: last?.choices === choices || last?.outcome?.kind === 'unknown' ? last.outcome : null,
    busy: sending.isPending,
    confirm() {
      if (tapped.current) return;
      tapped.current = true;
      setOutcome(null);
      sending.mutate();
    },
  };
}
