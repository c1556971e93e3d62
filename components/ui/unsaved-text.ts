import { createContext, use, useEffect, useId } from "react";

/** The ids of the fields in a sheet that hold typed text. The sheet asks before dropping them. */
export const UnsavedFields = createContext<Set<string> | null>(null);

export function useUnsavedText(isUnsaved: boolean): void {
  const fields = use(UnsavedFields);
  const id = useId();
  useEffect(() => {
    if (!isUnsaved) return;
    fields?.add(id);
    return () => void fields?.delete(id);
  }, [fields, id, isUnsaved]);
}
