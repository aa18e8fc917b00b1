import { expect, test } from "vitest";

import { applyFilterChanges, createKeyPredicate, isBranchId, isSearchText, parseFilters } from "../filterSchema.js";

const SCHEMA = { search: isSearchText, branchId: isBranchId, mode: createKeyPredicate({ box: "Box" }) };

test("parseFilters keeps valid values", () => {
  const filters = { search: "50% & more", branchId: "none", mode: "box" };

  expect(parseFilters(new URLSearchParams(filters), SCHEMA)).toEqual(filters);
});

test.each(["search=+", "branchId=7", "mode=toString", "constructor=1", "workspaceId=other"])(
  "parseFilters ignores %s",
  (query) => {
    expect(parseFilters(new URLSearchParams(query), SCHEMA)).toEqual({});
  },
);

test("parseFilters ignores a search that is too long for the server", () => {
  expect(parseFilters(new URLSearchParams({ search: "x".repeat(2001) }), SCHEMA)).toEqual({});
});

test("applyFilterChanges sets and removes parameters, and keeps the others", () => {
  const searchParams = new URLSearchParams("mode=box&sort=capturedAt");

  expect(String(applyFilterChanges(searchParams, { mode: null, search: "a" }))).toBe("sort=capturedAt&search=a");
});
