export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`. Rejects with a `MailDeliveryError`. */
  sendMail(mail: Mail): Promise<void>;
}

/** Safe to log: it has neither the recipient nor the mail server's reply, which may quote it. */
export class MailDeliveryError extends Error {
  override readonly name: string = 'MailDeliveryError';

  constructor(
    message: string,
    /** The mail server works, but reports that the mailbox does not exist. */
    readonly isRecipientUnknown: boolean,
  ) {
    super(message);
  }
}
