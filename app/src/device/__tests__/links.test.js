import * as Linking from "expo-linking";

import { links } from "../links.js";

jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));

const URL = "cubemark://magic?token=abc";

beforeEach(() => jest.resetAllMocks());

test("the link of a cold start is delivered at once", () => {
  const onUrl = jest.fn();
  Linking.getLinkingURL.mockReturnValue(URL);
  links.subscribe(onUrl);
  expect(onUrl.mock.calls).toEqual([[URL]]);
});

test("a delivered link is not delivered to a later subscriber", () => {
  const onUrl = jest.fn();
  Linking.getLinkingURL.mockReturnValue(URL);
  Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
  links.subscribe(() => {});
  links.subscribe(onUrl);
  expect(onUrl).not.toHaveBeenCalled();
});

test("a link opened while the app runs is delivered", () => {
  const onUrl = jest.fn();
  links.subscribe(onUrl);
  const [, emitEvent] = Linking.addEventListener.mock.calls[0];
  emitEvent({ url: URL });
  expect(onUrl.mock.calls).toEqual([[URL]]);
});
