export interface PickedFile {
  name: string;
  bytes: number;
  text: () => Promise<string>;
  /** Removes the app's own copy, if picking made one. */
  discard?: () => void;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Gives the content piece by piece, so that a large file is never in memory at once. */
  write: (append: (text: string) => void) => Promise<void>;
}

export interface Files {
  /** Null when the member closes the picker. */
  pick: () => Promise<PickedFile | null>;
  /** Hands a file to the share sheet, from where it can be saved or sent. */
  share: (file: OutgoingFile) => Promise<void>;
  /** Removes the app's own copies of what it has shared. */
  discardShared: () => void;
}

export interface Sharing {
  copy: (text: string) => Promise<void>;
  share: (message: string) => Promise<void>;
}
