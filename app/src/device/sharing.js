import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

// iOS takes a uniform type identifier where Android takes the MIME type.
const TYPE_IDENTIFIERS = { "text/csv": "public.comma-separated-values-text", "application/pdf": "com.adobe.pdf" };

export const sharing = {
  /** Opens the share sheet for a local file. Recipients see the name in `uri`; `fileName` titles the sheet. */
  shareFile: ({ uri, fileName, mimeType }) =>
    shareAsync(uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType], dialogTitle: fileName }),

  /** Opens the share sheet for a text message. */
  shareText: (message) => Share.share({ message }),
};
