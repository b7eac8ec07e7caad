import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { WebSocket } from 'ws';
import NodeRequest from 'xhr2';

const BOUNDARY = 'turnabout-test-boundary';
export const FORM_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;

type NetworkState = { type: string; isConnected: boolean; isInternetReachable: boolean };

const listeners = new Set<(state: NetworkState) => void>();
const sockets = new Set<WebSocket>();
let isOnline = true;
let replyToLose: RegExp | undefined;
let isPaused = false;

// Android calls a closed or filtered network unreachable, even though our server answers.
const state = () => ({
  type: isOnline ? 'wifi' : 'none',
  isConnected: isOnline,
  isInternetReachable: false,
});

const switchTo = (online: boolean) => {
  isOnline = online;
  if (!online) sockets.forEach((socket) => socket.terminate());
  listeners.forEach((listener) => listener(state()));
};

/** The phone's network. Calls that a test makes through a developer's `api` do not use it. */
export const network = {
  /** What the app has sent, each as `GET /me`. */
  calls: [] as string[],
  goOffline: () => switchTo(false),
  goOnline: () => switchTo(true),
  /** The next call that matches reaches the server, but its answer never arrives. */
  loseNextReply: (call: RegExp) => {
    replyToLose = call;
  },
  /** Later calls stay pending, as on a stalled connection. */
  pauseRequests: () => {
    isPaused = true;
  },
  reset: () => {
    isPaused = false;
    isOnline = true;
    replyToLose = undefined;
    network.calls = [];
  },
};

export const netInfo = {
  addEventListener: (listener: (state: NetworkState) => void) => {
    listeners.add(listener);
    listener(state());
    return () => listeners.delete(listener);
  },
};

const bytesAt = (uri: string) =>
  uri.startsWith('data:')
    ? Buffer.from(uri.split(',')[1], 'base64')
    : readFileSync(fileURLToPath(uri));

/** Does with React Native's form what Android does: it reads each file from its `uri`. */
export const encodeForm = (form) =>
  Buffer.concat(
    [
      ...form.getParts().flatMap(({ headers, string, uri, type }) => {
        if (uri && !type) throw new Error('Binary FormData part needs a content-type header.');
        const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
        const content = uri ? bytesAt(uri) : string;
        return [`--${BOUNDARY}\r\n${lines.join('')}\r\n`, content, '\r\n'];
      }),
      `--${BOUNDARY}--\r\n`,
    ].map((chunk) => Buffer.from(chunk)),
  );

export class PhoneRequest extends NodeRequest {
  open(method: string, url: string) {
    this.call = `${method} ${new URL(url).pathname}`;
    super.open(method, url);
  }

  send(body) {
    if (!isOnline) return void Promise.resolve().then(() => this.onerror());
    network.calls.push(this.call);
    if (isPaused) return;
    if (replyToLose?.test(this.call)) {
      replyToLose = undefined;
      this.onloadend = () => this.onerror();
    }
    if (!(body instanceof FormData)) return super.send(body);
    this.setRequestHeader('Content-Type', FORM_TYPE);
    super.send(encodeForm(body));
  }
}

export class PhoneSocket extends WebSocket {
  constructor(url: string) {
    // Android names the socket's own host as its origin.
    super(url, { origin: `http://${new URL(url).host}` });
    sockets.add(this);
    this.once('close', () => sockets.delete(this));
    if (!isOnline) this.terminate();
  }
}
