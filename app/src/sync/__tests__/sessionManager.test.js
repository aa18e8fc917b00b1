import { buildMeasurement, buildUser, createTestId } from "../../../testing/fixtures.js";
import {
  advanceTime,
  failWith,
  holdRequests,
  listStoredReferences,
  startStubPhone,
} from "../../../testing/stubPhone.js";

const CREATE_ROUTE = "POST /measurements";
const SECOND_LOGIN = { token: "second-token", user: buildUser({ id: createTestId(), email: "second@example.com" }) };

async function startWithQueue(references, serverOptions) {
  const setup = await startStubPhone(serverOptions);
  const { phone, server } = setup;
  server.routes["GET /me"] = ({ token }) => (token === SECOND_LOGIN.token ? SECOND_LOGIN.user : server.user);
  server.isOffline = true;
  for (const reference of references) await phone.create({ reference });
  await advanceTime(0);
  return { ...setup, workspaceId: phone.workspaceId, firstLogin: { token: "new-token", user: server.user } };
}

function listCreateTokens(server) {
  return server.listRequests(CREATE_ROUTE).map((request) => request.token);
}

test("a 401 in the middle of the queue refuses nothing, and the rest syncs after sign-in", async () => {
  const references = Array.from({ length: 40 }, (_, index) => `PO-${index}`);
  const { phone, server, firstLogin } = await startWithQueue(references);
  const isExpired = ({ token }) => token === "test-token" && server.measurements.size >= 10;
  server.routes[CREATE_ROUTE] = failWith(401, "unauthorized", isExpired);
  server.isOffline = false;
  await advanceTime(60_000);
  expect(phone.state).toMatchObject({ status: "signedOut", expiredEmail: server.user.email });
  expect(server.listRequests(CREATE_ROUTE)).toHaveLength(11);

  await phone.restart();
  expect(phone.state).toMatchObject({ status: "signedOut", expiredEmail: server.user.email });
  await phone.signIn(firstLogin);
  expect(listStoredReferences(server)).toEqual(references);
});

test("when the token cannot be read the user signs in again, and the queue is intact", async () => {
  const { phone, server, firstLogin } = await startWithQueue(["A"]);
  phone.deviceAdapters.tokenStore.readToken = () => Promise.reject(new Error("Could not decrypt the value"));
  await phone.restart();
  expect(phone.state.status).toBe("signedOut");

  server.isOffline = false;
  await phone.signIn(firstLogin);
  expect(listStoredReferences(server)).toEqual(["A"]);
});

test("signing out offline keeps unsent work for the same user and removes the cache", async () => {
  const { phone, live, firstLogin } = await startWithQueue(["A"], { measurements: [buildMeasurement()] });
  await phone.manager.signOut();
  expect(await phone.deviceAdapters.tokenStore.readToken()).toBeNull();
  expect(live.options).toBeNull();

  await phone.signIn(firstLogin);
  expect(phone.listMeasurements()).toMatchObject([{ reference: "A", syncState: "queued" }]);
});

test("a user switch during a request sends nothing more of the first user's queue", async () => {
  const { phone, server, workspaceId, firstLogin } = await startWithQueue(["A", "B"]);
  const releaseRequests = holdRequests(server, CREATE_ROUTE);
  server.isOffline = false;
  await advanceTime(1000);
  await phone.manager.signOut();
  await phone.signIn(SECOND_LOGIN, workspaceId);
  releaseRequests();
  await advanceTime(60_000);
  expect(listCreateTokens(server)).toEqual(["test-token"]);
  expect(phone.countUnsent()).toBe(0);

  await phone.signIn(firstLogin);
  expect(listStoredReferences(server)).toEqual(["A", "B"]);
});

test("a late 401 for the previous user does not end the next user's session", async () => {
  const { phone, server, workspaceId } = await startWithQueue(["A"]);
  server.routes[CREATE_ROUTE] = failWith(401, "unauthorized");
  const releaseRequests = holdRequests(server, CREATE_ROUTE);
  server.isOffline = false;
  await advanceTime(1000);
  await phone.signIn(SECOND_LOGIN, workspaceId);
  releaseRequests();
  await advanceTime(0);
  expect(phone.state.status).toBe("signedIn");
});

test("no crash during a user switch sends one user's queue with another's token", async () => {
  let writeCount = 0;
  for (let hasCrashed = true; hasCrashed; writeCount += 1) {
    const { phone, server } = await startWithQueue(["A"]);
    phone.crashAfterWrites(writeCount);
    await Promise.allSettled([phone.manager.signIn(SECOND_LOGIN)]);
    hasCrashed = phone.hasCrashed;
    server.isOffline = false;
    await phone.restart();
    await phone.sync();

    expect(phone.state.status).not.toBe("storageError");
    expect(listCreateTokens(server)).not.toContain(SECOND_LOGIN.token);
    await phone.quit();
  }
  expect(writeCount).toBeGreaterThan(4);
});

test("erasing an account removes its keys and files, also after a 401 ended the session", async () => {
  const { phone, server } = await startWithQueue([]);
  await phone.create({ photos: [await phone.takePhoto()] });
  server.routes = { "*": failWith(401, "unauthorized") };
  server.isOffline = false;
  await advanceTime(1000);
  await phone.manager.eraseAccountData();

  expect([...phone.deviceAdapters.keyValueStore.values].flat().join()).not.toContain(server.user.id);
  expect(phone.deviceAdapters.files.contents.size).toBe(0);
  expect(phone.state).toMatchObject({ status: "signedOut", expiredEmail: null });
});

test("a removal signalled by the live connection clears that workspace's cache", async () => {
  const { phone, server, live } = await startStubPhone({ measurements: [buildMeasurement()] });
  server.workspaces = [];
  await live.options.onAccessChange();

  expect(phone.listMeasurements()).toEqual([]);
  expect(live.options).toBeNull();
});
