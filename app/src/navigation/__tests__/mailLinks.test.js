import { parseMailLink } from "../mailLinks.js";

test.each([
  ["cubemark://magic?token=a-B_9", { kind: "magic", token: "a-B_9" }],
  ["cubemark://invite?token=abc&source=mail", { kind: "invite", token: "abc" }],
  ["cubemark://magic", null],
  ["cubemark://expo-development-client/?url=http%3A%2F%2Flocalhost", null],
])("parseMailLink reads %s", (url, expected) => {
  expect(parseMailLink(url)).toEqual(expected);
});
