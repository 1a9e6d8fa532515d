import { ports } from './scripts/environment';

/** Starts a local SMTP server with an inbox page, both on loopback. */
export async function startInbox(): Promise<void> {
  const { MailDev } = await import('maildev');
  const host = '127.0.0.1';
  await new MailDev({
    smtp: ports.smtp,
    web: ports.inbox,
    ip: host,
    webIp: host,
    silent: true,
  }).start();
}
