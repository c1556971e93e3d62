import { isRefusal } from "@samebar/core/contract/refusal";
import { sessionEvents } from "@samebar/core/session/events";
import type { Account } from "../account";
import { isUnsent, type Queue, type QueueEntry } from "./queue";
import { backoffMs, isFinal } from "./retry";

/** Sends the queue in order whenever there is a link, and never gives up on an entry. */
export function keepSending(
  { socket, onClose }: Account,
  queue: Queue,
  onStored: (entry: QueueEntry, version: number) => void,
): void {
  /** Entries on which the server itself failed. They wait for the next try and block no other. */
  const passedOver = new Set<QueueEntry>();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let sending = false;

  const next = () =>
    queue.entries.getState().find((entry) => isUnsent(entry) && !passedOver.has(entry));

  async function deliver(entry: QueueEntry): Promise<void> {
    try {
      const { version } = await socket.send(sessionEvents[entry.kind], entry.payload);
      failures = 0;
      queue.answer(entry, { storedIn: version });
      onStored(entry, version);
    } catch (error) {
      if (isRefusal(error, "internal")) passedOver.add(entry);
      else if (!isFinal(error)) throw error;
      else if (entry.kind === "setDone") queue.answer(entry, { refusal: error.message });
      else queue.remove(entry);
    }
  }

  async function sendAll(): Promise<void> {
    if (sending || !socket.connected.getState()) return;
    sending = true;
    clearTimeout(retry);
    passedOver.clear();
    try {
      for (let entry = next(); entry; entry = next()) await deliver(entry);
    } catch {
      // The link or the server is down, and the rest would fare no better.
    }
    sending = false;
    if (socket.connected.getState() && queue.entries.getState().some(isUnsent)) {
      retry = setTimeout(wake, backoffMs(failures++, socket.timing));
    }
  }

  const wake = () => void sendAll();
  onClose(queue.entries.subscribe(wake));
  onClose(socket.connected.subscribe(wake));
  onClose(() => clearTimeout(retry));
}
