import { createContext, use, useEffect, useReducer } from "react";

/** Counts the fields of a screen or sheet that hold typed text, so that it can ask before closing. */
export const UnsavedFields = createContext<((change: 1 | -1) => void) | null>(null);

export function useUnsavedFields() {
  const [count, countField] = useReducer((sum: number, change: 1 | -1) => sum + change, 0);
  return { hasUnsavedText: count > 0, countField };
}

export function useUnsavedText(isUnsaved: boolean): void {
  const countField = use(UnsavedFields);
  useEffect(() => {
    if (!isUnsaved) return;
    countField?.(1);
    return () => countField?.(-1);
  }, [countField, isUnsaved]);
}
