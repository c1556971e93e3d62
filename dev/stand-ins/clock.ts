/** Runs with real time, and can be moved or stopped. */
export function createMovableClock() {
  let offset = 0;
  let source = Date.now;
  const now = () => source() + offset;
  const set = (time: number | string) => void (offset = new Date(time).getTime() - source());
  return {
    now,
    set,
    advance: (ms: number) => void (offset += ms),
    /** Stands still at `time` from here on, until it is moved. For exact boundaries. */
    freeze(time: number | string = now()): void {
      source = () => 0;
      set(time);
    },
    /** Goes back to real time. */
    reset(): void {
      source = Date.now;
      offset = 0;
    },
  };
}
