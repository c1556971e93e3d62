import { setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Files, Sharing } from "../files";

const outbox = () => new Directory(Paths.cache, "outbox");

export const files: Files = {
  async pick() {
    // No filter by type: Android's providers give a CSV file any of half a dozen.
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!picked) return null;
    const file = new File(picked.uri);
    return {
      name: picked.name,
      bytes: file.size,
      text: () => file.text(),
      discard: () => file.delete(),
    };
  },
  async share({ name, mimeType, write }) {
    const file = new File(outbox(), name);
    file.create({ overwrite: true, intermediates: true });
    await write((text) => file.write(text, { append: true }));
    // The file stays, because on Android the receiving app may read it after the sheet has closed.
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  discardShared() {
    if (outbox().exists) outbox().delete();
  },
};

export const sharing: Sharing = {
  async copy(text) {
    await setStringAsync(text);
  },
  async share(message) {
    await Share.share({ message });
  },
};
