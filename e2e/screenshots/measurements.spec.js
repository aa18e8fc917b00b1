import { addMember, createAccount, createCompany, createMeasurement } from "../support/accounts.js";
import { disconnectApi, getVisibleText, reconnectApi, setPreviewOptions, signInToApp } from "../support/app.js";
import { test } from "../support/fixtures.js";
import { captureWhenGood, openLiveMeasure } from "../support/liveMeasure.js";
import { getButton, getHeading } from "../support/locators.js";
import {
  editActualWeight,
  fillDimensions,
  getField,
  getRow,
  reviewManualEntry,
  saveManualMeasurement,
  saveReview,
  scanBarcode,
  signInWithoutSensor,
} from "../support/measurementScreens.js";
import { getSeededLogin, LONG_NAME } from "./sampleData.js";

const LONG_REFERENCE = "PO-2027-000048213/Rotterdam-Maasvlakte-Terminal-2/Consolidation-lane-14";
const LONG_NOTES = "Shrink wrap torn on two sides. Rewrapped before measuring, as agreed with the driver. ".repeat(3);

function signInToSeededCompany(page, role) {
  return signInWithoutSensor(page, getSeededLogin(role), { name: "Northgate Freight" });
}

async function scrollToEnd(page) {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 5000);
}

test("a new account", async ({ page, saveScreenshot }) => {
  await signInWithoutSensor(page, await createAccount());
  await getHeading(page, "No measurements yet").waitFor();
  await saveScreenshot("home-empty");
  await getButton(page, "History").click();
  await saveScreenshot("history-empty");

  await getButton(page, "New Measurement").click();
  await saveScreenshot("manual-entry-empty");
  await fillDimensions(page, ["12abc", "401", "30"]);
  await getButton(page, "Continue").click();
  await saveScreenshot("manual-entry-invalid");
  await fillDimensions(page, ["50", "40", "30"]);
  await saveScreenshot("manual-entry");
  await getButton(page, "Continue").click();
  await saveScreenshot("review-manual");

  await getButton(page, "Scan barcode").click();
  await saveScreenshot("scanner");
  await getButton(page, "Close scanner").click();
  await setPreviewOptions(page, { barcodeScanner: "broken" });
  await getButton(page, "Scan barcode").click();
  await getButton(page, "Try again").waitFor();
  await saveScreenshot("scanner-error");
  await getButton(page, "Close scanner").click();
  await setPreviewOptions(page, { cameraPermission: "denied" });
  await getButton(page, "Scan barcode").click();
  await saveScreenshot("scanner-denied");
  await getButton(page, "Close scanner").click();
  await getButton(page, "Back").click();
  await saveScreenshot("review-discard");
});

test("an admin's day", async ({ page, saveScreenshot }) => {
  await signInToSeededCompany(page, "admin");
  await getRow(page, "").first().waitFor();
  await saveScreenshot("home");
  await getButton(page, "History").click();
  await saveScreenshot("history");
  await getButton(page, "Select").click();
  for (const index of [0, 2]) await page.getByRole("checkbox").nth(index).click();
  await saveScreenshot("history-selection");
  await getButton(page, "Done").click();

  await getButton(page, "Filters").click();
  await page.getByRole("radio", { name: "Last 30 days" }).click();
  await page.getByRole("radio", { name: "Choose dates" }).click();
  await page.getByRole("radio", { name: "Has damage" }).click();
  await saveScreenshot("history-filters");
  await getButton(page, "Show results").click();
  await page.getByRole("searchbox").fill("no such parcel");
  await getHeading(page, "No matches").waitFor();
  await saveScreenshot("history-no-matches");
  await getButton(page, "Clear search").click();
  await saveScreenshot("history-filtered");

  await getRow(page, "").first().click();
  await getVisibleText(page, "Created by").waitFor();
  await saveScreenshot("measurement-detail");
  await scrollToEnd(page);
  await saveScreenshot("measurement-detail-end");
  await getButton(page, "Delete measurement").click();
  await saveScreenshot("measurement-delete");
  await getButton(page, "Cancel").click();
  await getButton(page, "Edit").click();
  await saveScreenshot("review-edit");
  await getField(page, "Height").fill("42");
  await saveScreenshot("review-edited");
  await scrollToEnd(page);
  await saveScreenshot("review-end");
});

test("a sensor capture", async ({ page, saveScreenshot }) => {
  const { owner, workspace } = await createCompany({ branchNames: ["Rotterdam"] });
  await signInToApp(page, owner, { workspace });
  await openLiveMeasure(page);
  await captureWhenGood(page);
  await scanBarcode(page, "4006381333931", { barcodeType: "ean13" });
  await getField(page, "Reference").fill("PO-48213");
  await getField(page, "Actual weight").fill("15");
  await page.getByRole("combobox", { name: "Branch" }).selectOption({ label: "Rotterdam" });
  await saveScreenshot("review");
});

test("a viewer", async ({ page, saveScreenshot }) => {
  await signInToSeededCompany(page, "viewer");
  await getRow(page, "").first().waitFor();
  await saveScreenshot("home-viewer");
  await getRow(page, "").first().click();
  await saveScreenshot("measurement-detail-viewer");
});

test("imperial units and long text", async ({ page, saveScreenshot }) => {
  const { owner, workspace, branches } = await createCompany({
    name: LONG_NAME,
    unitSystem: "imperial",
    branchNames: [LONG_NAME],
  });
  const barcode = "0123456789".repeat(100);
  const sensorFields = { source: "lidar", sensorLengthCm: 398, sensorWidthCm: 398, sensorHeightCm: 398 };
  await createMeasurement(owner, workspace, { barcode });
  await createMeasurement(owner, workspace, {
    ...sensorFields,
    ...{ mode: "irregular", lengthCm: 400, widthCm: 399.9, heightCm: 399.8, actualWeightKg: 4999 },
    ...{ trackingQuality: "poor", uncertaintyCm: 4, branchId: branches[0].id, barcodeType: "pdf417" },
    ...{ reference: LONG_REFERENCE, notes: LONG_NOTES, barcode },
  });
  await signInWithoutSensor(page, owner, workspace);
  await getRow(page, "PO-2027").waitFor();
  await saveScreenshot("home-long-imperial");
  await getRow(page, "PO-2027").click();
  await saveScreenshot("measurement-detail-long-imperial");
  await scrollToEnd(page);
  await saveScreenshot("measurement-detail-long-imperial-end");
  await getButton(page, "Edit").click();
  await saveScreenshot("review-long-imperial");
  await getField(page, "Actual weight").fill("1,250");
  await scrollToEnd(page);
  await saveScreenshot("review-long-imperial-end");
});

test("loading and failing", async ({ page, saveScreenshot }) => {
  const serverError = { status: 500, json: { code: "internal_error", message: "Simulated failure" } };
  let finishLoading;
  const loadingEnd = new Promise((resolve) => (finishLoading = resolve));
  await page.route(/\/(changes|measurements)\?/, async (route) => {
    await loadingEnd;
    await route.fulfill({ response: await route.fetch(), ...serverError });
  });
  await signInWithoutSensor(page, await createAccount());
  await saveScreenshot("home-loading");
  await getButton(page, "History").click();
  await saveScreenshot("history-loading");
  finishLoading();
  await getButton(page, "Try again").waitFor();
  await saveScreenshot("history-error");

  await getButton(page, "Back").click();
  await saveScreenshot("home-error");
  await reviewManualEntry(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Simulated full storage", "QuotaExceededError");
    };
  });
  await getButton(page, "Save").click();
  await saveScreenshot("review-save-failed");
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("offline, refused and lost work", async ({ page, saveScreenshot }) => {
  const company = await createCompany({ branchNames: ["Rotterdam"] });
  const { owner, workspace } = company;
  const member = await addMember(company, "member");
  const { id } = await createMeasurement(member, workspace, { reference: "PO-48208", barcode: "4006381333931" });
  await signInWithoutSensor(page, member, workspace);
  await getRow(page, "PO-48208").click();
  await disconnectApi(page);
  await editActualWeight(page, "15");
  await owner.api.updateMeasurement(id, { actualWeightKg: 20 });
  await reconnectApi(page);
  await getButton(page, "View record").click();
  await getVisibleText(page, "Not applied").waitFor();
  await scrollToEnd(page);
  await saveScreenshot("measurement-detail-lost-edit");
  await getButton(page, "Back").click();

  await disconnectApi(page);
  await saveManualMeasurement(page, "PO-48209");
  await reviewManualEntry(page, ["36", "20", "24"]);
  await scanBarcode(page, "4006381333931");
  await getButton(page, "Take photo").click();
  await getButton(page, "Photo 1").waitFor();
  await saveScreenshot("review-duplicate-barcode");
  await saveReview(page);
  await getButton(page, "Back").click();
  await reviewManualEntry(page);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes("draft/")));
  await page.reload();
  await page.getByRole("button", { name: "Offline" }).waitFor();
  await saveScreenshot("home-offline");
  await getButton(page, "History").click();
  await saveScreenshot("history-offline");
  await getButton(page, "Back").click();
  await page.getByRole("button", { name: "Offline" }).click();
  await saveScreenshot("sync-queue-offline");

  await owner.api.updateMember(workspace.id, member.user.id, { role: "viewer" });
  await reconnectApi(page);
  await getButton(page, "Export 2 unsent measurements").waitFor();
  await saveScreenshot("sync-queue-refused");
  await page.getByRole("button", { name: "PO-48209" }).click();
  await saveScreenshot("measurement-detail-refused");
  await getButton(page, "Discard").click();
  await saveScreenshot("sync-discard");
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
  await saveScreenshot("measurement-detail-missing");
  await getButton(page, "Go back").click();
  await owner.api.updateMember(workspace.id, member.user.id, { role: "member" });
  await getButton(page, "Retry").click();
  await getHeading(page, "Nothing left to send").waitFor();
  await saveScreenshot("sync-queue-empty");
});
