import { EventEmitter } from "node:events";
import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer } from "smtp-server";
import { listenOnLoopback, LOOPBACK } from "../../loopback";

export type ReceivedMail = Omit<ParsedMail, "to"> & { to: string };
export type Inbox = Awaited<ReturnType<typeof startInbox>>;

const MAILS_KEPT = 500;

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startInbox() {
  const mails: ReceivedMail[] = [];
  const refusedAddresses = new Set<string>();
  const events = new EventEmitter<{ mail: [ReceivedMail] }>();
  let down = false;
  const outage = () =>
    down ? Object.assign(new Error("Service not available"), { responseCode: 421 }) : null;

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(outage()),
    onMailFrom: (_from, _session, done) => done(outage()),
    onRcptTo: ({ address }, _session, done) =>
      done(refusedAddresses.has(address) ? new Error(`No such user: ${address}`) : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((parsed) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { ...parsed, to: address };
          if (mails.push(mail) > MAILS_KEPT) mails.shift();
          events.emit("mail", mail);
        }
        done();
      }, done);
    },
  });
  // A sender that hangs up is no reason to stop.
  smtp.on("error", () => undefined);

  return {
    url: `smtp://${LOOPBACK}:${await listenOnLoopback(smtp.server)}`,
    /** Oldest first. */
    mails,
    events,
    refusedAddresses,
    setDown: (isDown: boolean) => void (down = isDown),
    /** The newest six-digit code mailed to `address`. */
    codeFor(address: string): string {
      const code = mails.findLast((mail) => mail.to === address)?.text?.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error(`No code was mailed to ${address}`);
      return code;
    },
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
