/** A push service. The phone registers with it and the server sends through it. */
export interface Notifier {
  /** Resolves to this phone's push token, or null if it can't receive pushes. */
  register: () => Promise<string | null>;
  /** `path` is the screen that tapping the notification opens. */
  send: (userId: string, title: string, body: string, path?: string) => Promise<void>;
}
