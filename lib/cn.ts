import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";
import { TYPE } from "@/constants/theme";

// Unless it is told our font sizes, tailwind-merge takes them for colours and drops them.
const merge = extendTailwindMerge({
  extend: { classGroups: { "font-size": [{ text: Object.keys(TYPE) }] } },
});

/** Joins class names. Of two that set the same thing, the later wins. */
export const cn = (...classes: ClassValue[]): string => merge(clsx(classes));
