import { createTransport } from "nodemailer";
import type { Settings } from "../settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  messageId?: string;
  headers?: Record<string, string>;
}

export type Mailer = ReturnType<typeof createMailer>;

// Shorter than a phone's patience, so that sign-in can say what went wrong.
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 10_000 };

export function createMailer({ url, from }: Settings["mail"]) {
  /** Options in the operator's address win over `defaults`. */
  function transportWith(defaults: Record<string, number | boolean>) {
    const address = new URL(url);
    for (const [option, value] of Object.entries(defaults)) {
      if (!address.searchParams.has(option)) address.searchParams.set(option, String(value));
    }
    return createTransport(address.href, { from });
  }
  const direct = transportWith(TIMEOUTS);
  const pooled = transportWith({ ...TIMEOUTS, pool: true, maxRequeues: 1 });

  return {
    send: async (mail: Mail): Promise<void> => void (await direct.sendMail(mail)),
    /** Reuses connections of its own, so that a sign-in code never waits behind a Monday's recaps. */
    sendInBulk: async (mail: Mail): Promise<void> => void (await pooled.sendMail(mail)),
    close(): void {
      direct.close();
      pooled.close();
    },
  };
}
