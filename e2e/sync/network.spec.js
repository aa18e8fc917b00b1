import { addMember, createAccount, createApi, createCompany, createMeasurement } from "../support/accounts.js";
import { expect, test } from "./phones.js";

const isCreateRequest = ({ method, url }) => method === "POST" && url === "/measurements";

async function listMeasurements({ owner, workspace }, filters) {
  return (await owner.api.listMeasurements({ workspaceId: workspace.id, limit: 200, ...filters })).items;
}

for (const fault of ["dropRequest", "captivePortal"]) {
  test(`with the fault ${fault} the phone is offline and marks nothing synced`, async ({ openPhone }) => {
    const company = await createCompany();
    const phone = await openPhone(company.owner, company.workspace);
    phone.proxy.selectFault = () => fault;
    const { id } = await phone.create();
    await phone.sync();

    expect(phone.isOffline).toBe(true);
    expect(phone.getRecord(id).syncState).toBe("queued");
  });
}

test("a create whose response is lost makes one record and one activity event", async ({ openPhone }) => {
  const company = await createCompany();
  const phone = await openPhone(company.owner, company.workspace);
  phone.proxy.selectFault = (request) => (isCreateRequest(request) ? "dropResponse" : null);
  const { id } = await phone.create();
  await phone.sync();
  expect(await listMeasurements(company)).toHaveLength(1);
  expect(phone.getRecord(id).syncState).toBe("queued");

  phone.proxy.goOnline();
  await phone.restart();
  await phone.sync();

  expect(phone.listMeasurements()).toMatchObject([{ id, syncState: "synced" }]);
  const activity = await company.owner.api.listActivity({ workspaceId: company.workspace.id });
  expect(activity.items).toMatchObject([{ action: "measurement_created", targetId: id }]);
});

test("an edit made while the create is in flight survives", async ({ openPhone }) => {
  const company = await createCompany();
  const phone = await openPhone(company.owner, company.workspace);
  phone.proxy.selectFault = async (request) => {
    if (isCreateRequest(request)) await phone.update(phone.listMeasurements()[0].id, { actualWeightKg: 15 });
  };
  await phone.create();

  await expect.poll(() => phone.countUnsent()).toBe(0);
  expect(await listMeasurements(company)).toMatchObject([{ actualWeightKg: 15, chargeableWeightKg: 15 }]);
});

test("40 queued records survive the end of the session and sync after sign-in", async ({ openPhone }) => {
  const company = await createCompany();
  const { email, password } = company.owner;
  const phone = await openPhone(await createApi().logIn({ email, password }), company.workspace);
  phone.proxy.goOffline();
  for (let index = 0; index < 40; index += 1) await phone.create({ reference: `PO-${index}` });
  await createApi(await phone.deviceAdapters.tokenStore.readToken()).logOut();
  phone.proxy.goOnline();
  await phone.sync();
  await expect.poll(() => phone.state).toMatchObject({ status: "signedOut", expiredEmail: email });

  await phone.signIn(company.owner);

  expect(phone.listMeasurements().map((record) => record.syncState)).toEqual(Array(40).fill("synced"));
  expect(await listMeasurements(company)).toHaveLength(40);
});

test("a second user of a shared phone sees and sends nothing of the first user's", async ({ openPhone }) => {
  const company = await createCompany();
  const phone = await openPhone(await addMember(company, "member", { displayName: "First" }), company.workspace);
  const { email } = phone.session.account.getUser();
  phone.proxy.goOffline();
  await phone.create();
  await phone.manager.signOut();
  phone.proxy.goOnline();

  await phone.signIn(await addMember(company, "member"), company.workspace.id);
  expect(phone.listMeasurements()).toEqual([]);
  expect(await listMeasurements(company)).toEqual([]);

  await phone.signIn(await createApi().logIn({ email, password: company.owner.password }));
  expect(await listMeasurements(company)).toMatchObject([{ createdByName: "First" }]);
});

test("a member who was removed while offline keeps their unsent records as refused", async ({ openPhone }) => {
  const company = await createCompany();
  const member = await addMember(company, "member");
  await createMeasurement(company.owner, company.workspace);
  const phone = await openPhone(member, company.workspace);
  phone.proxy.goOffline();
  const { id } = await phone.create();
  await company.owner.api.removeMember(company.workspace.id, member.user.id);
  phone.proxy.goOnline();
  await phone.sync();

  expect(phone.session.account.getOpenWorkspace()).toMatchObject({ isRemoved: true, role: "viewer" });
  expect(phone.listMeasurements()).toMatchObject([{ id, syncState: "error", syncError: { status: 404 } }]);
});

test("queued records keep the divisor that the operator saw", async ({ openPhone }) => {
  const company = await createCompany();
  const phone = await openPhone(company.owner, company.workspace);
  phone.proxy.goOffline();
  await company.owner.api.updateWorkspace(company.workspace.id, { dimDivisor: 6000 });
  await phone.create();
  phone.proxy.goOnline();
  await phone.sync();

  expect(await listMeasurements(company)).toMatchObject([{ dimDivisor: 5000, dimWeightKg: 12 }]);
  expect(await phone.create()).toMatchObject({ dimDivisor: 6000, dimWeightKg: 10 });
});

test("a queued sensor record shows the values that the server then derives", async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openPhone(account, account.personalWorkspace);
  const sensorValues = { sensorLengthCm: 17.6, sensorWidthCm: 25, sensorHeightCm: 9, uncertaintyCm: 0.8 };
  const dimensions = { lengthCm: 17.6, widthCm: 25, heightCm: 37.5 };
  const queuedRecord = await phone.create({ source: "lidar", trackingQuality: "good", ...sensorValues, ...dimensions });
  await phone.sync();

  const { syncState, capturedAt, updatedAt, ...queuedValues } = queuedRecord;
  expect(phone.getRecord(queuedRecord.id)).toMatchObject({ ...queuedValues, syncState: "synced" });
  expect(queuedValues).toMatchObject({ dimWeightKg: 3.3, editedAfterCapture: true, needsVerification: true });
});

test("cached records follow a renamed branch and a deleted account", async ({ openPhone }) => {
  const company = await createCompany({ branchNames: ["North"] });
  const member = await addMember(company, "member");
  const [branch] = company.branches;
  const { id } = await createMeasurement(member, company.workspace, { branchId: branch.id });
  const phone = await openPhone(company.owner, company.workspace);
  await company.owner.api.updateBranch(branch.id, { name: "North depot" });
  await member.api.deleteAccount();
  await phone.sync();

  expect(phone.getRecord(id)).toMatchObject({
    branchName: "North depot",
    createdBy: null,
    createdByName: "Removed user",
  });
});
