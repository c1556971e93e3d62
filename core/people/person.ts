import * as z from "zod";
import { id } from "../contract/fields";

/** All that anyone else learns of a member's account. */
export const person = z.object({ id, name: z.string() });
export type Person = z.infer<typeof person>;

export const FORMER_MEMBER = "Former member";
