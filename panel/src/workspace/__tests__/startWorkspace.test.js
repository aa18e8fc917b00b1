import { expect, test } from "vitest";

import { chooseStartWorkspace } from "../startWorkspace.js";

const PERSONAL = { id: "personal", type: "personal", role: "owner" };
const MANAGED = { id: "managed", type: "company", role: "admin" };
const UNMANAGED = { id: "unmanaged", type: "company", role: "member" };

test("the last opened workspace comes first", () => {
  expect(chooseStartWorkspace([PERSONAL, MANAGED], PERSONAL.id)).toBe(PERSONAL);
});

test("a last opened workspace that the user no longer manages is skipped", () => {
  expect(chooseStartWorkspace([PERSONAL, UNMANAGED, MANAGED], UNMANAGED.id)).toBe(MANAGED);
});

test("an operator starts in their company", () => {
  expect(chooseStartWorkspace([PERSONAL, UNMANAGED], null)).toBe(UNMANAGED);
});

test("a solo user starts in their personal workspace", () => {
  expect(chooseStartWorkspace([PERSONAL], null)).toBe(PERSONAL);
});
