import { createStore } from "zustand/vanilla";
import type { Account } from "../account";

export type Disk = ReturnType<typeof createDisk>;

/** Writes to the phone's storage in order, off the caller's way. Only a key's last value is written. */
export function createDisk({ storage, cache, socket, onClose }: Account) {
  const unwritten = new Map<string, object | null>();
  const failed = new Map<string, object | null>();
  const full = createStore<boolean>(() => false);
  let writing = Promise.resolve();

  async function store(key: string, value: object | null): Promise<void> {
    const attempt = () =>
      value ? storage.setItem(key, JSON.stringify(value)) : storage.removeItem(key);
    // What can be fetched again makes room for what can't.
    await attempt().catch(() => cache.dropStored().then(attempt));
  }

  async function writeAll(): Promise<void> {
    for (const [key, value] of failed) if (!unwritten.has(key)) unwritten.set(key, value);
    for (const [key, value] of unwritten) {
      unwritten.delete(key);
      failed.delete(key);
      await store(key, value).catch(() => failed.set(key, value));
    }
    full.setState(failed.size > 0);
  }

  const writeSoon = () => void (writing = writing.then(writeAll));
  const retry = setInterval(() => failed.size > 0 && writeSoon(), socket.timing.slowestRetryMs);
  onClose(() => clearInterval(retry));

  return {
    /** True while something is held in memory alone. */
    full,
    /** `null` removes the key. */
    write(key: string, value: object | null): void {
      unwritten.delete(key);
      unwritten.set(key, value);
      writeSoon();
    },
    async read<Value>(prefix: string): Promise<Value[]> {
      const entries = await storage.entries(prefix);
      return entries.map(([, json]) => JSON.parse(json) as Value);
    },
    written: () => writing,
  };
}
