import { focusManager } from '@tanstack/react-query';
import { onReachabilityChange } from '@/api/connection';
import { createProbe } from '@/api/probe';
import { outbox } from '@/offline/deviceOutbox';
import { refreshQueries, refreshTopics } from '@/offline/queryClient';
import { onForeground } from '@/platform/foreground';
import { onNetworkChange } from '@/platform/network';
import { socket } from './deviceSocket';

/** Without a pause, one call that always fails while the probe succeeds would spin. */
const PROBE_DELAY_MS = 2_000;

/** Keeps the socket open, the screen current and the outbox moving, until it is stopped. */
export const stayInSync = (): (() => void) => {
  const probe = createProbe();

  const stops = [
    socket.onFrame((frame) => {
      if (frame.type === 'changed') void refreshTopics(...frame.topics);
    }),
    socket.onOpen(() => {
      outbox.wake();
      void refreshQueries();
    }),
    socket.onLoss(() => probe.start(PROBE_DELAY_MS)),
    onReachabilityChange((isReachable) => {
      if (!isReachable) {
        probe.start(PROBE_DELAY_MS);
        return;
      }
      socket.wake();
      outbox.wake();
      void refreshQueries(({ state }) => state.status === 'error');
    }),
    onForeground(() => {
      socket.reconnect();
      outbox.wake();
      focusManager.onFocus();
    }),
    onNetworkChange(() => {
      socket.reconnect();
      probe.start();
    }),
    () => socket.stop(),
    probe.stop,
  ];
  socket.start();

  return () => stops.forEach((stop) => stop());
};
