import { historyApi } from "@samebar/core/history/contract";
import { recordsApi } from "@samebar/core/records/contract";
import { useStore } from "zustand";
import { useAccount } from "./provider";
import { noteDraftsOf } from "./records/note-drafts";
import { useRead } from "./requests";

/** On whatever screen: sends notes that were left waiting, and fetches what is wanted offline. */
export function useBackgroundSync(): void {
  const account = useAccount();
  noteDraftsOf(account);
  // Waiting for the link also keeps these out of the first screen's way.
  const ahead = { enabled: useStore(account.socket.connected) };
  useRead(recordsApi.listLifts, undefined, ahead);
  useRead(recordsApi.listNotes, undefined, ahead);
  useRead(historyApi.list, { query: {} }, ahead);
}
