import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { pingServer } from '../api/service';

const subscribe = (listener) => onlineManager.subscribe(listener);

/** Whether the backend answered when it was last called. */
export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());

/** Looks for the backend now. If it answers, everything on screen loads again. */
export const reconnect = pingServer;
