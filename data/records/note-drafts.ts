import { isRefusal } from "@samebar/core/contract/refusal";
import { recordsApi } from "@samebar/core/records/contract";
import { createStore } from "zustand/vanilla";
import { perAccount } from "../account";

const STORAGE_KEY = "note-drafts";

/** Notes by exercise id. */
type Drafts = Record<string, string>;

/** Notes are written at the rack, often without a signal, so they wait on the phone until sent. */
export const noteDraftsOf = perAccount(({ api, cache, socket, storage, onClose }) => {
  const store = createStore<Drafts>(() => ({}));
  const restored = storage.getItem(STORAGE_KEY).then((stored) => {
    store.setState((typed) => ({ ...(JSON.parse(stored ?? "{}") as Drafts), ...typed }));
  });

  function keep(drafts: Drafts): Promise<void> {
    store.setState(drafts, true);
    return storage.setItem(STORAGE_KEY, JSON.stringify(drafts));
  }

  async function sendAll(): Promise<void> {
    for (const [exerciseId, text] of Object.entries(store.getState())) {
      await api(recordsApi.saveNote, { params: { exerciseId }, body: { text } }).catch(
        (error: unknown) => {
          if (!isRefusal(error, "not_found")) throw error;
        },
      );
      await cache.refresh(recordsApi.saveNote.changes);
      const { [exerciseId]: latest, ...others } = store.getState();
      if (latest === text) await keep(others);
    }
  }

  // One round at a time keeps a note's versions in order. What fails goes with the next connection.
  let sending = restored;
  const send = () => (sending = sending.then(sendAll).catch(() => undefined));
  onClose(socket.connected.subscribe((connected) => connected && void send()));
  void send();

  return {
    store,
    /** Resolves once the note is on the phone. */
    async save(exerciseId: string, text: string): Promise<void> {
      await restored;
      await keep({ ...store.getState(), [exerciseId]: text }).finally(() => void send());
    },
  };
});
