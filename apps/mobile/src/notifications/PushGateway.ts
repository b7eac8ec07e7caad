import type { AppNotification } from '@turnabout/shared';

/** Brings the server's notifications to this device. The app decides how to show them. */
export type PushGateway = {
  /** Gives this device's token, which the app saves on the account. */
  register(): Promise<string>;
  /** Calls the handler once for each new event, until the function that it returns is called. */
  onNotification(handler: (notification: AppNotification) => void): () => void;
};
