import { setTimeout as sleep } from "node:timers/promises";

import { addMember, createCompany, createMeasurement } from "../support/accounts.js";
import { expect, listHistory, test as phoneTest } from "./phones.js";

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
// A skewed clock is corrected to within one round trip, which can be long on a loaded machine.
const SKEWED_EDIT_GAP_MS = 1500;

const test = phoneTest.extend({
  /** Two offline phones of different users that both hold one measurement. */
  startOfflinePair: async ({ openPhone }, provide) => {
    await provide(async ({ firstSkewMs = 0, secondSkewMs = 0 } = {}) => {
      const company = await createCompany();
      const { id } = await createMeasurement(company.owner, company.workspace);
      const first = await openPhone(company.owner, company.workspace, { clockSkewMs: firstSkewMs });
      const second = await openPhone(await addMember(company, "admin"), company.workspace, {
        clockSkewMs: secondSkewMs,
      });
      [first, second].forEach((phone) => phone.proxy.goOffline());
      return { id, first, second, owner: company.owner };
    });
  },
});

async function reconnectInOrder(phones) {
  for (const phone of [...phones, ...phones]) {
    phone.proxy.goOnline();
    await phone.sync();
  }
}

async function listOutcomes(owner, id) {
  const edits = (await listHistory(owner, id)).filter((version) => version.kind === "edited");
  return edits.map((version) => [version.after.notes, version.outcome]);
}

const SKEW_CASES = [
  { name: "the later phone's clock is an hour slow", skews: { secondSkewMs: -HOUR_MS } },
  { name: "the earlier phone's clock is a year fast", skews: { firstSkewMs: YEAR_MS } },
];

for (const { name, skews } of SKEW_CASES) {
  test(`the edit that really came later wins when ${name}`, async ({ startOfflinePair }) => {
    const { id, first, second, owner } = await startOfflinePair(skews);
    await first.update(id, { notes: "earlier" });
    await sleep(SKEWED_EDIT_GAP_MS);
    await second.update(id, { notes: "later" });
    await reconnectInOrder([second, first]);

    expect(first.getRecord(id).notes).toBe("later");
    expect(await listOutcomes(owner, id)).toEqual([
      ["later", "applied"],
      ["earlier", "lost"],
    ]);
    expect(first.listLostEdits()).toMatchObject([{ measurementId: id }]);
    expect(second.listLostEdits()).toEqual([]);
  });
}

test("of two edits 300 ms apart the later wins, although it arrives first", async ({ startOfflinePair }) => {
  const { id, first, second, owner } = await startOfflinePair();
  await first.update(id, { notes: "earlier" });
  await sleep(300);
  await second.update(id, { notes: "later" });
  await reconnectInOrder([second, first]);
  expect((await owner.api.getMeasurement(id)).notes).toBe("later");
});

test("an operator is told when an edit that had synced is overwritten", async ({ startOfflinePair }) => {
  const { id, first, second, owner } = await startOfflinePair();
  await first.update(id, { notes: "earlier" });
  await sleep(300);
  await second.update(id, { notes: "later" });
  await reconnectInOrder([first, second]);

  expect(await listOutcomes(owner, id)).toContainEqual(["earlier", "overwritten"]);
  expect(first.listLostEdits()).toMatchObject([{ measurementId: id, code: "edit_conflict" }]);
});

test("an edit that was overwritten between two sessions is reported after sign-in", async ({ startOfflinePair }) => {
  const { id, first, second, owner } = await startOfflinePair();
  await first.update(id, { notes: "earlier" });
  await reconnectInOrder([first]);
  await sleep(300);
  await second.update(id, { notes: "later" });
  await reconnectInOrder([second]);
  expect(first.listLostEdits()).toEqual([]);

  await first.signIn(owner);

  expect(first.listLostEdits()).toMatchObject([{ measurementId: id, code: "edit_conflict" }]);
});

test("an edit that arrived while the form was open is logged as overwritten", async ({ startOfflinePair }) => {
  const { id, first, second, owner } = await startOfflinePair();
  const recordInForm = second.getRecord(id);
  await first.update(id, { notes: "earlier" });
  await reconnectInOrder([first, second]);
  await second.session.actions.updateMeasurement(recordInForm, { notes: "later" });
  await second.sync();

  expect(await listOutcomes(owner, id)).toContainEqual(["earlier", "overwritten"]);
});

test("successive offline edits of one phone do not conflict with each other", async ({ startOfflinePair }) => {
  const { id, first, owner } = await startOfflinePair();
  await first.update(id, { notes: "one" });
  await first.update(id, { reference: "PO-1" });
  first.clockSkewMs = -HOUR_MS;
  await first.update(id, { notes: "two" });
  await reconnectInOrder([first]);

  expect(await owner.api.getMeasurement(id)).toMatchObject({ notes: "two", reference: "PO-1" });
  expect((await listHistory(owner, id)).filter((version) => version.outcome !== "applied")).toEqual([]);
  expect(first.listLostEdits()).toEqual([]);
});

test("an edit made after another phone's deletion restores the record", async ({ startOfflinePair }) => {
  const { id, first, second } = await startOfflinePair();
  await first.delete(id);
  await sleep(300);
  await second.update(id, { notes: "still on the dock" });
  await reconnectInOrder([first, second]);
  expect(first.getRecord(id).notes).toBe("still on the dock");
});

test("an edit made before another phone's deletion is lost, and its author is told", async ({ startOfflinePair }) => {
  const { id, first, second } = await startOfflinePair();
  await first.update(id, { notes: "earlier" });
  await sleep(300);
  await second.delete(id);
  await reconnectInOrder([second, first]);

  expect(first.getRecord(id)).toBeNull();
  expect(first.listLostEdits()).toMatchObject([{ measurementId: id }]);
});
