import { pendingKey, type Pending } from "@samebar/core/session/pending";
import { createStore } from "zustand/vanilla";
import type { Disk } from "./disk";

const STORED_PREFIX = "queue:";

export type QueueEntry = Pending & {
  key: string;
  position: number;
  /** The server has it, from this version of the session on. */
  storedIn?: number;
  /** Why the server won't take it as it is. */
  refusal?: string;
};

export const isUnsent = (entry: QueueEntry) =>
  entry.storedIn === undefined && entry.refusal === undefined;

export type Queue = ReturnType<typeof createQueue>;

/** What this account has done and the server may not have yet. Each entry has its own stored key. */
export function createQueue(disk: Disk) {
  const entries = createStore<QueueEntry[]>(() => []);
  const find = (key: string) => entries.getState().find((entry) => entry.key === key);
  const others = (key: string) => entries.getState().filter((entry) => entry.key !== key);
  const hold = (held: QueueEntry[]) =>
    entries.setState(
      held.sort((a, b) => a.position - b.position),
      true,
    );

  return {
    entries,
    find,
    async restore(): Promise<void> {
      const stored = await disk.read<QueueEntry>(STORED_PREFIX);
      hold([...stored.filter(({ key }) => !find(key)), ...entries.getState()]);
    },
    /** Takes the place of an earlier entry about the same thing. */
    add(pending: Pending): void {
      const key = pendingKey(pending);
      const position = find(key)?.position ?? (entries.getState().at(-1)?.position ?? 0) + 1;
      const entry = { ...pending, key, position };
      disk.write(STORED_PREFIX + key, entry);
      hold([...others(key), entry]);
    },
    /**
     * Notes the server's answer, unless the entry was replaced meanwhile. Answers are not stored:
     * after a restart the entry is sent once more, which is harmless.
     */
    answer(entry: QueueEntry, answer: Pick<QueueEntry, "storedIn" | "refusal">): void {
      if (find(entry.key) === entry) hold([...others(entry.key), { ...entry, ...answer }]);
    },
    remove({ key, payload }: QueueEntry): void {
      if (find(key)?.payload !== payload) return;
      disk.write(STORED_PREFIX + key, null);
      hold(others(key));
    },
  };
}
