import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

// Unless it is told our font sizes, tailwind-merge takes them for colours and drops them.
const FONT_SIZES = ["hero", "display", "title", "heading", "subheading", "lead", "body", "caption"];
const merge = extendTailwindMerge({
  extend: { classGroups: { "font-size": [{ text: FONT_SIZES }] } },
});

/** Joins class names. Of two that set the same thing, the later wins. */
export const cn = (...classes: ClassValue[]): string => merge(clsx(classes));
