export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The code inside `text`, for an adapter that has a template of its own. */
  signInCode?: string;
  /** The link inside `text` that stops such mail. It suits a one-click List-Unsubscribe header. */
  stopLink?: string;
}

export abstract class Mailer {
  /** Set by an adapter that delivers nothing, so that production can refuse it. */
  abstract readonly isFake?: boolean;

  /** Resolves once the mail has been handed over, and rejects if it was not. */
  abstract send(mail: Mail): Promise<void>;
}
