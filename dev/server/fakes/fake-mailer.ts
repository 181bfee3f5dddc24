import type { Mail, Mailer } from '@vadrouille/backend/infrastructure/mail/mailer';
import { SIGN_IN_CODE_LENGTH } from '@vadrouille/domain/accounts/limits';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Keeps mail in memory, and passes one line for each to `print`. */
export class FakeMailer implements Mailer {
  readonly sentMails: Mail[] = [];

  constructor(private readonly print?: (line: string) => void) {}

  async sendMail(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
    this.print?.(`Mail to ${mail.to}: ${mail.subject}`);
  }

  /** Returns the sign-in code most recently sent to `email`. */
  findSignInCode(email: string): string | undefined {
    return this.sentMails.findLast(({ to }) => to === email)?.text.match(CODE_PATTERN)?.[0];
  }
}
