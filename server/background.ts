import type { Logger } from "pino";

export type Background = ReturnType<typeof createBackground>;

/** Work that a caller need not wait for. What must survive a restart is a job or a sweep instead. */
export function createBackground(log: Logger) {
  const running = new Set<Promise<unknown>>();
  return {
    run(name: string, work: () => Promise<unknown>): void {
      const task = work()
        .catch((err: unknown) => log.error({ err }, `${name} failed`))
        .finally(() => running.delete(task));
      running.add(task);
    },
    async finished(): Promise<void> {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
