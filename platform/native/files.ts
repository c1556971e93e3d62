import { setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Files, Sharing } from "../files";

export const files: Files = {
  async pick() {
    // No filter by type: Android's providers give a CSV file any of half a dozen.
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!picked) return null;
    const file = new File(picked.uri);
    return { name: picked.name, bytes: file.size, text: () => file.text() };
  },
  async share({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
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
