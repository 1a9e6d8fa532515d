import type { MailConfiguration } from '../configuration';

export type Mailer = Record<never, never>;

export function createSmtpMailer(_configuration: MailConfiguration): Mailer {
  return {};
}
