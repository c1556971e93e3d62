/** Handed to the app and the server, so that tests can move time. */
export interface Clock {
  /** Milliseconds since 1970 UTC. */
  now: () => number;
}
