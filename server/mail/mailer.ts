import { createTransport } from "nodemailer";
import type { Settings } from "../settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export type Mailer = ReturnType<typeof createMailer>;

// Shorter than a phone's patience, so that sign-in can say what went wrong.
const TIMEOUT_MS = 10_000;

export function createMailer({ url, from }: Settings["mail"]) {
  const address = new URL(url);
  for (const timeout of ["connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!address.searchParams.has(timeout)) address.searchParams.set(timeout, String(TIMEOUT_MS));
  }
  const transport = createTransport(address.href, { from });
  return {
    async send(mail: Mail): Promise<void> {
      await transport.sendMail(mail);
    },
    close: () => transport.close(),
  };
}
