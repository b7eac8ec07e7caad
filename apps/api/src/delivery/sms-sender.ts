export interface Sms {
  /** In E.164 form. */
  to: string;
  text: string;
  /** The code inside `text`, for an adapter that has a template of its own. */
  signInCode?: string;
}

export abstract class SmsSender {
  /** Set by an adapter that delivers nothing, so that production can refuse it. */
  abstract readonly isFake?: boolean;

  /** Resolves once the text has been handed over, and rejects if it was not. */
  abstract send(sms: Sms): Promise<void>;
}
