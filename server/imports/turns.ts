import { Refusal } from "@samebar/core/contract/refusal";
import type { Context } from "../context";

const MOST_AT_ONCE = 4;

const holdersByServer = new WeakMap<Context, Set<string>>();

/**
 * An import holds a file and a connection, so a server takes only a few, and one for each member
 * so that nobody can take them all. Returns the turn's end.
 */
export function takeTurn(ctx: Context, userId: string): () => void {
  const holders = holdersByServer.get(ctx) ?? new Set();
  if (holders.has(userId)) {
    throw new Refusal("conflict", "Samebar is still working on your last file. Try again shortly.");
  }
  if (holders.size >= Math.min(MOST_AT_ONCE, Math.floor(ctx.settings.database.poolSize / 2))) {
    throw new Refusal("try_again", "Samebar is busy with other imports. Try again in a minute.");
  }
  holdersByServer.set(ctx, holders.add(userId));
  return () => void holders.delete(userId);
}
