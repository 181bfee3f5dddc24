import { createTransport } from 'nodemailer';

import { type Mail, MailDeliveryError, type Mailer } from './mailer';

/** A user waits for the reply, and nodemailer's defaults run to minutes. */
const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 10_000;

/** The enhanced status codes (RFC 3463, RFC 7505) that report an invalid destination address. */
const UNKNOWN_RECIPIENT_PATTERN = /^5\d\d[ -]5\.1\.([1236]|10)\b/;

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

export class SmtpMailer implements Mailer {
  private readonly transport;

  constructor(
    smtpUrl: string,
    private readonly sender: string,
  ) {
    this.transport = createTransport({
      url: smtpUrl,
      dnsTimeout: CONNECTION_TIMEOUT_MS,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      greetingTimeout: SOCKET_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
    });
  }

  async sendMail(mail: Mail): Promise<void> {
    const headers = { 'Auto-Submitted': 'auto-generated' };
    try {
      await this.transport.sendMail({ ...mail, from: this.sender, headers });
    } catch (error) {
      const { code, command, response = '', responseCode = 'none' } = error as SmtpError;
      throw new MailDeliveryError(
        `SMTP delivery failed (code ${code}, command ${command}, reply ${responseCode})`,
        UNKNOWN_RECIPIENT_PATTERN.test(response),
      );
    }
  }
}
