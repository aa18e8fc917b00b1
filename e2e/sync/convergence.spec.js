// SYNC_SEED and SYNC_RUN_COUNT select other and more runs than the defaults.
import * as fc from "fast-check";

import { catchNotFound } from "../../app/src/sync/errors.js";
import { addMember, createCompany } from "../support/accounts.js";
import { expect, listHistory, startPhone, test } from "./phones.js";
import { applyOperation, clockSkewArbitrary, createJournal, operationArbitrary, PHONE_COUNT } from "./randomShift.js";

const SEED = Number(process.env.SYNC_SEED ?? 2027);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 8);
const OPERATION_COUNT = 70;
const RUN_TIMEOUT_MS = 40_000;

function omitLocalFields(record) {
  if (!record) return null;
  const { syncState, syncError, modelPath, ...fields } = record;
  return JSON.parse(
    JSON.stringify(fields, (key, value) => (["path", "uploadState"].includes(key) ? undefined : value)),
  );
}

async function settlePhones(phones) {
  for (const phone of phones) {
    phone.proxy.goOnline();
    await phone.restart();
  }
  await expect
    .poll(async () => {
      for (const phone of phones) await phone.sync();
      return phones.flatMap((phone) => phone.session.records.listUnsentEntries());
    })
    .toEqual([]);
  for (const phone of phones) await phone.sync();
}

async function expectConvergence({ phones, journal, owner }) {
  const requests = [
    ...journal.attemptedIds.map((id) => [id, owner.api.getMeasurement]),
    ...journal.inspections.map(({ id }) => [id, owner.api.getInspection]),
  ];
  for (const [id, getRecord] of requests) {
    const serverRecord = await catchNotFound(getRecord(id));
    for (const phone of phones) expect(omitLocalFields(phone.getRecord(id))).toEqual(serverRecord);
  }
}

async function expectEachRecordOnce({ journal, owner, workspace }, startSequence) {
  const activity = await owner.api.listActivity({
    workspaceId: workspace.id,
    afterSequence: startSequence,
    limit: 200,
  });
  const createdIds = activity.items
    .filter(({ action }) => ["measurement_created", "inspection_submitted"].includes(action))
    .map((event) => event.targetId);
  const savedIds = [...journal.creations, ...journal.inspections].map(({ id }) => id);
  expect(createdIds.sort()).toEqual(savedIds.sort());

  for (const { id, photoIds } of journal.creations.filter((creation) => !journal.deletedIds.has(creation.id))) {
    expect((await owner.api.getMeasurement(id)).photos.map((photo) => photo.id)).toEqual(photoIds);
  }
  for (const { id, measurementId } of journal.inspections) {
    const inspection = await owner.api.getInspection(id);
    expect(inspection.measurementSummary.id).toBe(measurementId);
  }
}

async function expectEachEditLogged({ phones, journal, owner }, measurementId) {
  const versions = await listHistory(owner, measurementId);
  for (const { key, value } of journal.edits.filter((edit) => edit.id === measurementId)) {
    expect(versions.filter((version) => version.after[key] === value)).toHaveLength(1);
  }
  const losingVersions = versions.filter((version) => version.outcome !== "applied");
  for (const { userId, changeId } of losingVersions) {
    const author = phones.find((phone) => phone.session.userId === userId);
    expect(author.listLostEdits().map((lostEdit) => lostEdit.id)).toContain(changeId);
  }
  const latestVersion = versions.find((version) => version.outcome !== "lost");
  const record = await catchNotFound(owner.api.getMeasurement(measurementId));
  if (latestVersion.kind === "deleted") expect(record).toBeNull();
  else if (latestVersion.kind === "edited") expect(record).toMatchObject(latestVersion.after);
  return losingVersions.length;
}

test("three phones converge, lose and duplicate nothing, and log every losing edit", async () => {
  test.setTimeout((RUN_COUNT + 1) * RUN_TIMEOUT_MS);
  const company = await createCompany();
  const accounts = [company.owner, await addMember(company, "admin"), await addMember(company, "admin")];
  const totals = { records: 0, edits: 0, losingEdits: 0 };

  async function runShift(clockSkews, operations) {
    const { sequence } = await company.owner.api.listChanges({ workspaceId: company.workspace.id });
    const phones = await Promise.all(
      accounts.map((account, index) => startPhone(account, company.workspace, { clockSkewMs: clockSkews[index] })),
    );
    const shift = { ...company, phones, journal: createJournal() };
    try {
      // Each phone starts with every contested record.
      const creations = phones.map((phone, phoneIndex) => ({ type: "create", phoneIndex }));
      for (const operation of creations) await applyOperation(phones, shift.journal, operation);
      await settlePhones(phones);
      for (const operation of operations) await applyOperation(phones, shift.journal, operation);
      await settlePhones(phones);

      await expectConvergence(shift);
      await expectEachRecordOnce(shift, sequence);
      for (const { id } of shift.journal.creations) totals.losingEdits += await expectEachEditLogged(shift, id);
      totals.records += shift.journal.creations.length + shift.journal.inspections.length;
      totals.edits += shift.journal.edits.length;
    } finally {
      await Promise.all(phones.map((phone) => phone.stop()));
    }
  }

  const clockSkewsArbitrary = fc.array(clockSkewArbitrary, { minLength: PHONE_COUNT, maxLength: PHONE_COUNT });
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: OPERATION_COUNT, maxLength: OPERATION_COUNT });
  // Requests interleave differently on each run, so shrinking would not reproduce a failure reliably.
  await fc.assert(fc.asyncProperty(clockSkewsArbitrary, operationsArbitrary, runShift), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
    unbiased: true,
  });

  console.log(`${RUN_COUNT} runs: ${JSON.stringify(totals)}`);
  expect(totals.losingEdits).toBeGreaterThan(0);
});
