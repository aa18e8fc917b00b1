import { addMember, createCompany } from "../support/accounts.js";
import { expect, test } from "../support/fixtures.js";
import { getButton, getHeading } from "../support/locators.js";
import { createMeasurements, failApi, getLink, listNumberedReferences, openPanel, selectOption } from "./helpers.js";

async function openActivity(page, fieldsList) {
  const company = await createCompany();
  await createMeasurements(company, fieldsList);
  await openPanel(page, company, "activity");
  await expect(page.getByText("Live", { exact: true })).toBeVisible();
  await expect(page.getByRole("status", { name: "Loading" })).toHaveCount(0);
  return company;
}

function expectEventTargets(page, expectedLabels) {
  return expect(page.getByRole("listitem").getByRole("link")).toHaveText(expectedLabels);
}

/** Relays the page's live connection. `drop()` closes it and refuses new ones until `restore()`. */
async function relayLiveConnection(page) {
  let isDropped = false;
  let currentSocket;
  await page.routeWebSocket(/\/live$/, (socket) => {
    currentSocket = socket;
    return isDropped ? socket.close() : socket.connectToServer();
  });
  return {
    drop() {
      isDropped = true;
      return currentSocket.close();
    },
    restore() {
      isDropped = false;
    },
  };
}

test("an edit shows its before and after values and opens its record", async ({ page }) => {
  const company = await createCompany();
  const [{ id }] = await createMeasurements(company, [{ reference: "PO-1" }]);
  await company.owner.api.updateMeasurement(id, { heightCm: 38 });
  await openPanel(page, company, "activity");
  const event = page.getByRole("listitem").filter({ hasText: "Owner edited PO-1" });

  await expect(event).toContainText("Height 30 cm → 38 cm");
  await getLink(event, "PO-1").click();
  await expect(getHeading(page, "PO-1")).toBeVisible();
});

test("member and action filters combine", async ({ page }) => {
  const company = await createCompany();
  const account = await addMember(company, "member");
  await createMeasurements(company, [{ reference: "OWNER-1" }, { reference: "OPERATOR-1", account }]);
  await openPanel(page, company, "activity");
  await selectOption(page, "Member", "Owner");
  await selectOption(page, "Action", "Measurement created");

  await expect(page.getByRole("listitem")).toHaveText([/Owner measured OWNER-1/]);
});

test("new events arrive without a reload, also in an empty feed", async ({ page }) => {
  const company = await openActivity(page, []);

  await createMeasurements(company, [{ reference: "PO-1" }]);
  await expectEventTargets(page, ["PO-1"]);
  await createMeasurements(company, [{ reference: "PO-2" }]);
  await expectEventTargets(page, ["PO-2", "PO-1"]);
});

test("a new event waits behind a button while the reader has scrolled down", async ({ page }) => {
  const company = await openActivity(page, listNumberedReferences(30));
  const readEvent = getLink(page, "PO-5");
  await readEvent.scrollIntoViewIfNeeded();
  const initialBox = await readEvent.boundingBox();

  await createMeasurements(company, [{ reference: "NEW-1" }]);
  await expect(getButton(page, "1 new event")).toBeInViewport();
  expect(await readEvent.boundingBox()).toEqual(initialBox);

  await getButton(page, "1 new event").click();
  await expect(getLink(page, "NEW-1")).toBeInViewport();
});

test("a new event does not move the row under the pointer", async ({ page }) => {
  const company = await openActivity(page, [{ reference: "PO-1" }]);
  await getLink(page, "PO-1").hover();

  await createMeasurements(company, [{ reference: "NEW-1" }]);

  await expect(getButton(page, "1 new event")).toBeVisible();
  await expectEventTargets(page, ["PO-1"]);
});

test("no event is missed while the connection is down, even more than a page of them", async ({ page }) => {
  const connection = await relayLiveConnection(page);
  const company = await openActivity(page, [{ reference: "BEFORE" }]);
  await connection.drop();
  await expect(page.getByText("Reconnecting")).toBeVisible();

  const missedMeasurements = await createMeasurements(company, listNumberedReferences(205));
  await expectEventTargets(page, ["BEFORE"]);
  connection.restore();

  await expect(page.getByText("Live", { exact: true })).toBeVisible({ timeout: 30_000 });
  await expectEventTargets(page, [...missedMeasurements.map(({ reference }) => reference).reverse(), "BEFORE"]);
});

test("an event whose fetch failed arrives once the server answers again", async ({ page }) => {
  const company = await openActivity(page, [{ reference: "PO-1" }]);
  const restoreApi = await failApi(page, /^\/activity/);
  await Promise.all([page.waitForEvent("requestfailed"), createMeasurements(company, [{ reference: "PO-2" }])]);
  await page.waitForEvent("requestfailed");

  await restoreApi();

  await expectEventTargets(page, ["PO-2", "PO-1"]);
});
