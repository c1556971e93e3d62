import type { PayloadOf } from "@samebar/core/contract/event";
import { isRefusal } from "@samebar/core/contract/refusal";
import type { sessionEvents } from "@samebar/core/session/events";
import { pendingKey } from "@samebar/core/session/pending";
import { createStore } from "zustand/vanilla";
import { perAccount } from "../account";
import { createDisk } from "./disk";
import { createMirrors } from "./mirrors";
import { createQueue, type QueueEntry } from "./queue";
import { queuedActions } from "./queued-actions";
import { keepSending } from "./sender";
import { show, type Shown } from "./shown";

type Events = typeof sessionEvents;
type Command = Events[
  | "start"
  | "bringAlong"
  | "takeOver"
  | "reorder"
  | "swap"
  | "addItem"
  | "removeItem"
  | "setOneBar"];

export type Sessions = ReturnType<typeof sessionsOf>;

/** An account's live sessions and its queue. From first use on, the queue sends itself. */
export const sessionsOf = perAccount((account) => {
  const { userId, socket, cache, onClose } = account;
  const disk = createDisk(account);
  const queue = createQueue(disk);
  const mirrors = createMirrors(account, disk, () => {
    queue.entries.getState().forEach(retireIfShown);
    publish();
  });
  let restored = false;

  const sources = () => ({
    userId,
    restored,
    now: account.services.clock.now(),
    mirrors: mirrors.all,
    entries: queue.entries.getState(),
    connected: socket.connected.getState(),
    storageFull: disk.full.getState(),
  });
  const store = createStore<Shown>(() => show(sources()));
  const publish = () => store.setState((earlier) => show(sources(), earlier), true);

  const retiring = new WeakSet<QueueEntry["payload"]>();

  /** An entry leaves the queue only once the phone's copy of the server's data holds it. */
  function retireIfShown(entry: QueueEntry): void {
    if (entry.storedIn === undefined || retiring.has(entry.payload)) return;
    const state = mirrors.all.get(entry.payload.sessionId)?.store.getState().snapshot?.state;
    if (state && state.version < entry.storedIn) return;
    if (state) return queue.remove(entry);
    retiring.add(entry.payload);
    void cache.refresh(["history"]).then(() => queue.remove(entry));
  }

  keepSending(account, queue, (entry, storedIn) => {
    mirrors.all.get(entry.payload.sessionId)?.expect(storedIn);
    retireIfShown({ ...entry, storedIn });
  });
  for (const source of [queue.entries, socket.connected, disk.full])
    onClose(source.subscribe(publish));

  const ready = Promise.all([queue.restore(), mirrors.restore()]).finally(() => {
    restored = true;
    publish();
  });

  return {
    ...queuedActions(account, queue, (sessionId) => store.getState().sessions[sessionId]?.state),
    store,
    ready,
    /** Resolves once everything done so far is in the phone's storage. */
    saved: disk.written,
    /** Loads a session and keeps it live until the returned function is called. */
    follow: (sessionId: string) => mirrors.hold(sessionId).release,
    join: (sessionId: string): Promise<void> => {
      const { mirror, release } = mirrors.hold(sessionId);
      // A leave that is still queued would otherwise undo this.
      const leave = queue.find(pendingKey({ kind: "leave", payload: { sessionId, userId } }));
      if (leave) queue.remove(leave);
      return mirror
        .join()
        .catch((error: unknown) => {
          // Taking back a leave that was never sent needs no connection.
          if (!leave || !isRefusal(error, "offline")) throw error;
        })
        .finally(release);
    },
    /** For what needs a connection. The change itself arrives like any other. */
    send: async <E extends Command>(
      event: E,
      payload: PayloadOf<E> & { sessionId: string },
    ): Promise<void> => {
      const { version } = await socket.send<Command>(event, payload);
      mirrors.all.get(payload.sessionId)?.expect(version);
    },
  };
});
