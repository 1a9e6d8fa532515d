import { createTransport } from 'nodemailer';

import { renderMagicLinkEmail } from '../account/magicLinkEmail';
import type { MailConfiguration } from '../configuration';

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  sendMagicLink(email: string, token: string): Promise<void>;
}

/** Three of these fit within a callable's 60 seconds, so the user is told about a stalled server. */
const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpMailer({ smtpUrl, from, magicLinkUrl }: MailConfiguration): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMagicLink(email, token) {
      // Browsers do not send a fragment, which keeps the token out of request logs.
      const message = renderMagicLinkEmail(`${magicLinkUrl}#${token}`);
      await transport.sendMail({ from, to: email, ...message });
    },
  };
}
