import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { sharing } from "../sharing.js";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test.each([
  ["text/csv", "public.comma-separated-values-text"],
  ["application/pdf", "com.adobe.pdf"],
])("a %s file is shared with its type for both platforms", async (mimeType, UTI) => {
  await sharing.shareFile({ uri: "file:///cache/export", fileName: "export", mimeType });

  expect(shareAsync).toHaveBeenLastCalledWith("file:///cache/export", { mimeType, UTI, dialogTitle: "export" });
});

test("text is shared as a message", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await sharing.shareText("Damage report");

  expect(share).toHaveBeenCalledWith({ message: "Damage report" });
});
