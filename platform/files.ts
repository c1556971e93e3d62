export interface PickedFile {
  name: string;
  bytes: number;
  text: () => Promise<string>;
}

export interface Files {
  /** Null when the member closes the picker. */
  pick: () => Promise<PickedFile | null>;
  /** Hands a file to the share sheet, from where it can be saved or sent. */
  share: (file: { name: string; mimeType: string; text: string }) => Promise<void>;
}

export interface Sharing {
  copy: (text: string) => Promise<void>;
  share: (message: string) => Promise<void>;
}
