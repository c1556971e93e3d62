import { useDebounced } from "./use-debounced";

/** Longer than a double tap, and far shorter than any set. */
const SETTLE_MS = 450;

/** True just after a button's meaning has changed, so a tap meant for one set can't log the next. */
export function useSettling(meaning: string): boolean {
  return useDebounced(meaning, SETTLE_MS) !== meaning;
}
