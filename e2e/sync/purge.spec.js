import { runPythonModule } from "../../dev/python.js";
import { createAccount, createMeasurement } from "../support/accounts.js";
import { expect, test } from "./phones.js";

test("a phone that returns after the purge neither resurrects nor keeps purged records", async ({ openPhone }) => {
  const account = await createAccount();
  const workspace = account.personalWorkspace;
  const [cached, edited] = [await createMeasurement(account, workspace), await createMeasurement(account, workspace)];
  const phone = await openPhone(account, workspace);
  phone.proxy.selectFault = ({ url }) => (url === "/me" ? null : "dropResponse");
  const unacknowledged = await phone.create();
  await phone.sync();
  phone.proxy.goOffline();
  await phone.update(edited.id, { notes: "edited offline" });
  await phone.update(unacknowledged.id, { notes: "edited offline" });

  for (const { id } of [cached, edited, unacknowledged]) await account.api.deleteMeasurement(id);
  runPythonModule(["dev.server.purge", workspace.id], { DATABASE_URL: process.env.E2E_DATABASE_URL });
  phone.proxy.goOnline();
  await phone.sync();

  expect(phone.session.records.listRows()).toEqual([]);
  expect((await account.api.listMeasurements({ workspaceId: workspace.id })).items).toEqual([]);
  expect(phone.listLostEdits().map((lostEdit) => lostEdit.code)).toEqual(["measurement_purged", "measurement_purged"]);
});
