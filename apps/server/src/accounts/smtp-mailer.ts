import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { parseEnvironment } from '../config';
import type { AdapterContext } from '../feature';
import type { Mailer } from './mailer';

/** A user is waiting for the reply; the library's defaults reach 10 minutes. */
const SMTP_TIMEOUT_MS = 8000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const smtpConfigSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'Expected smtp://user:password@host:port or smtps://…',
  }),
  SMTP_FROM: z.string().includes('@'),
});

/** Returns null if SMTP_URL is not set. */
export function createSmtpMailer({
  environment,
  logger,
}: Pick<AdapterContext, 'environment' | 'logger'>): Mailer | null {
  if (!environment.SMTP_URL) {
    logger.warn('SMTP has no credentials (SMTP_URL), so routes that send an email code answer 503');
    return null;
  }
  const { SMTP_URL: url, SMTP_FROM: from } = parseEnvironment(smtpConfigSchema, environment);
  const transport = createTransport({
    url,
    // Otherwise a server that omits STARTTLS receives the password and the codes in plaintext.
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(url).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail({ to, subject, text }) {
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        subject,
        text,
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
