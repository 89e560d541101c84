import type { ServerConfig } from './config.ts';

/** Shorter than the app's request timeout, so that the user sees the cause. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(config: Pick<ServerConfig, 'smtpUrl' | 'mailFrom'>): Mailer {
  const url = new URL(config.smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout', 'dnsTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  return {
    async sendMail(mail) {
      // Imported on first use, which keeps its memory out of a server that sends no mail for days.
      const { default: nodemailer } = await import('nodemailer');
      await nodemailer.createTransport(url.href).sendMail({ ...mail, from: config.mailFrom });
    },
  };
}
