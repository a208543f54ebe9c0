import { focusManager, onlineManager } from '@tanstack/react-query';

import type { ResourceChangedEvent } from '../services/api/generated';
import { checkReachability } from '../services/connectivity';
import type { AppSocket } from '../services/socket';
import { invalidateMatchingQueries, invalidateTags, queryClient } from './queryClient';

const RECONNECT_DELAY_MS = 2_000;
const MAX_JOB_REFETCH_DELAY_MS = 3_000;

/** Keeps `socket` connected while online and invalidates queries on its events. Returns the stop function. */
export function startLiveUpdates(socket: AppSocket): () => void {
  // The server does not replay events that were emitted while the socket was disconnected.
  const handleConnect = () => void queryClient.invalidateQueries();
  const handleOrderStatus = () => void invalidateTags('orders', 'jobs');

  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let jobRefetchTimer: ReturnType<typeof setTimeout> | undefined;

  function handleResourceChanged({ resource }: ResourceChangedEvent): void {
    if (resource === 'jobs') scheduleJobRefetch();
    else void invalidateTags(resource);
  }

  /** Every courier receives the event at the same instant, so a random delay spreads their requests. */
  function scheduleJobRefetch(): void {
    jobRefetchTimer ??= setTimeout(() => {
      jobRefetchTimer = undefined;
      void invalidateMatchingQueries({ queryKey: [{ _id: 'listOpenJobs' }] });
    }, Math.random() * MAX_JOB_REFETCH_DELAY_MS);
  }

  function handleConnectionLoss(): void {
    if (socket.active) return checkReachability();
    // socket.io does not reconnect after the server closes or refuses a socket, as it does on an account status
    // change. If GET /me reports revocation or suspension, the caller stops live updates and cancels the timer.
    void invalidateTags('account');
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(updateConnection, RECONNECT_DELAY_MS);
  }

  function updateConnection(): void {
    if (!onlineManager.isOnline()) socket.disconnect();
    else if (!socket.active) socket.connect();
  }

  socket.on('connect', handleConnect);
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);
  socket.on('order:status', handleOrderStatus);
  socket.on('resource:changed', handleResourceChanged);
  const unsubscribeOnline = onlineManager.subscribe(updateConnection);
  const unsubscribeFocus = focusManager.subscribe(updateConnection);
  updateConnection();

  return () => {
    clearTimeout(reconnectTimer);
    clearTimeout(jobRefetchTimer);
    unsubscribeOnline();
    unsubscribeFocus();
    socket.off('connect', handleConnect);
    socket.off('connect_error', handleConnectionLoss);
    socket.off('disconnect', handleConnectionLoss);
    socket.off('order:status', handleOrderStatus);
    socket.off('resource:changed', handleResourceChanged);
    socket.disconnect();
  };
}
