import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import pg from "pg";
import type { Context } from "../context";
import { connectionTo } from "../db/database";

const CHANNEL = "relay";
const GATHER_MS = 25;
const RETRY_MS = 500;
const MOST_UNSENT = 10_000;
/** A notification holds under 8,000 bytes. */
const PIECE = /.{1,7900}/g;

interface Listeners<Message> {
  onMessage: (message: Message) => void;
  /** The link was down for a while, and whatever was sent meanwhile is gone. */
  onMissed: () => void;
}

/**
 * Carries messages to the other servers, in order, by LISTEN and NOTIFY. Socket.IO's adapter for
 * this drops a message that it can't send, says nothing of those it missed, and leaks a connection
 * at each lost link.
 */
export async function startRelay<Message>(
  { pool, log, settings }: Pick<Context, "pool" | "log" | "settings">,
  { onMessage, onMissed }: Listeners<Message>,
) {
  const { url, timeoutMs } = settings.database;
  const thisServer = randomUUID();
  let closed = false;

  async function listen(): Promise<pg.Client> {
    const client = new pg.Client(connectionTo(url, timeoutMs));
    const pieces: string[] = [];
    client.on("error", (err) => log.warn({ err }, "lost the link to the other servers"));
    // The notifications of one statement arrive together.
    client.on("notification", ({ payload = "" }) => {
      const [sender, toFollow, piece = ""] = payload.split(" ");
      if (sender === thisServer) return;
      pieces.push(piece);
      if (toFollow !== "0") return;
      const json = Buffer.from(pieces.splice(0).join(""), "base64").toString();
      for (const message of JSON.parse(json) as Message[]) onMessage(message);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    // A link that only listens would never find out that it has gone silent.
    const probe = setInterval(
      () => void client.query("select").catch(() => client.end()),
      timeoutMs,
    );
    return client.once("end", () => {
      clearInterval(probe);
      listening = listenAgain();
    });
  }

  async function listenAgain(): Promise<pg.Client | undefined> {
    while (!closed) {
      const client = await listen().catch(() => pause(RETRY_MS, undefined));
      if (!client) continue;
      onMissed();
      return client;
    }
    return undefined;
  }

  async function notify(batch: Message[]): Promise<void> {
    const pieces = Buffer.from(JSON.stringify(batch)).toString("base64").match(PIECE) ?? [];
    await pool.query({
      name: "relay",
      text: `select pg_notify('${CHANNEL}', piece) from unnest($1::text[]) as piece`,
      values: [pieces.map((piece, at) => `${thisServer} ${pieces.length - at - 1} ${piece}`)],
    });
  }

  const unsent: Message[] = [];
  let sending: Promise<void> | undefined;

  async function sendAll(): Promise<void> {
    while (unsent.length > 0) {
      await pause(GATHER_MS);
      const batch = unsent.splice(0);
      await notify(batch).catch(async (err: unknown) => {
        log.warn({ err }, "could not reach the other servers");
        if (closed) return;
        unsent.unshift(...batch.slice(0, MOST_UNSENT));
        await pause(RETRY_MS);
      });
    }
    sending = undefined;
  }

  let listening: Promise<pg.Client | undefined> = listen();
  await listening;

  return {
    send(message: Message): void {
      unsent.push(message);
      sending ??= sendAll();
    },
    async close(): Promise<void> {
      closed = true;
      await sending;
      await (await listening)?.end();
    },
  };
}
