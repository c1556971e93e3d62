import pg from "pg";
import { isPassingFault, unwrapped } from "../db/errors";
import { SettingsError } from "../settings";

type SystemError = NodeJS.ErrnoException & { address?: string; port?: number };

/** What an operator has to put right, if the fault is of a kind that they can. */
export function adviceOn(thrown: unknown): string | undefined {
  const error = unwrapped(thrown);
  if (!(error instanceof Error)) return undefined;
  if (error instanceof SettingsError) return error.message;

  const { code, syscall, message, port } = error as SystemError;
  if (code === "EADDRINUSE")
    return `Port ${port} is taken. Stop what is using it, or change PORT or METRICS_PORT.`;
  if (syscall === "listen") return `Can't ${message}. Check HOST and PORT.`;
  if (isPassingFault(error) || error instanceof pg.DatabaseError)
    return `Can't use PostgreSQL (${message || code}). Check DATABASE_URL, and that it is running.`;
  return undefined;
}
