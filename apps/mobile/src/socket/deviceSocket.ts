import { session } from '@/api/client';
import { socketUrl } from '@/platform/serverAddress';
import { LiveSocket } from './LiveSocket';

export const socket = new LiveSocket({
  session,
  connect: (accessToken) => new WebSocket(socketUrl(accessToken)),
});
