import { addMember, createCompany, createMeasurement } from "../support/accounts.js";
import {
  disconnectApi,
  getVisibleText,
  holdRequests,
  reconnectApi,
  setPreviewOptions,
  signInToApp,
} from "../support/app.js";
import { test } from "../support/fixtures.js";
import {
  chooseGalleryFiles,
  createInspection,
  describeDamage,
  getDamageItem,
  getThumbnails,
  openInspection,
  openInspectionList,
  setMediaFaults,
  startInspection,
  submitInspection,
  takePhoto,
} from "../support/inspections.js";
import { pressButton } from "../support/locators.js";
import { drawDamagePictures } from "../support/pictures.js";

const LONG_REFERENCE = "MAEU-2046183957/CONSOL-RTM-HAM-00418/Łódź-東京/Internationale-Spedition-Nordrhein-Westfalen";
const LONG_NOTES = "Stretch wrap cut on the door side and three cartons pushed in. 箱の角が潰れています。 ".repeat(4);

function scrollToText(page, text) {
  return getVisibleText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: "start" }));
}

function isMediaUrl(url) {
  return url.pathname.startsWith("/media/");
}

test("inspection form", async ({ page, saveScreenshot }) => {
  const { owner, workspace, branches } = await createCompany({ branchNames: ["Rotterdam"] });
  await createMeasurement(owner, workspace, { reference: "PO-48209", lengthCm: 36 });
  await createMeasurement(owner, workspace, { reference: "PO-48213", branchId: branches[0].id, actualWeightKg: 15 });
  await signInToApp(page, owner, { workspace, previewOptions: { cameraPermission: "denied" } });
  await pressButton(page, "New Inspection");
  await saveScreenshot("inspection-form-empty");
  await pressButton(page, "Submit");
  await saveScreenshot("inspection-form-blocked");
  await pressButton(page, "Take photo");
  await saveScreenshot("inspection-form-camera-denied");
  await pressButton(page, "Close");
  await setPreviewOptions(page, { cameraPermission: "granted" });

  await page.getByRole("button", { name: "Link a measurement" }).click();
  await saveScreenshot("inspection-form-link");
  await page.getByRole("dialog").getByRole("button", { name: "PO-48213" }).click();
  await takePhoto(page);
  await takePhoto(page);
  const [, , picture] = await drawDamagePictures(page, 3);
  await chooseGalleryFiles(page, { name: "a.jpg", mimeType: "image/jpeg", buffer: Buffer.from(await picture.bytes()) });
  await getThumbnails(page).nth(2).waitFor();
  await describeDamage(getDamageItem(page), { party: "Carrier", notes: "Top corner pushed in, two cartons affected" });
  await scrollToText(page, "Shipment reference");
  await saveScreenshot("inspection-form-filled");
  await scrollToText(page, "Overall notes");
  await saveScreenshot("inspection-form-end");
  await pressButton(page, "Submit");
  await saveScreenshot("inspection-form-confirm");
  await pressButton(page, "Keep editing");
  await pressButton(page, "Discard draft");
  await saveScreenshot("inspection-form-discard");
  await pressButton(page, "Keep editing");
  await pressButton(page, "Back");
  await saveScreenshot("inspection-draft-on-home");
});

test("inspection detail and list", async ({ page, saveScreenshot }) => {
  const { owner, workspace, branches } = await createCompany({ branchNames: ["Rotterdam"] });
  const pictures = await drawDamagePictures(page, 4);
  const measurement = await createMeasurement(owner, workspace, { reference: "PO-48213", actualWeightKg: 15 });
  const original = await createInspection(owner, workspace, { pictures, shipmentRef: "SHP-20377" });
  await createInspection(owner, workspace, { pictures, shipmentRef: "SHP-20377", correctsInspectionId: original.id });
  await createInspection(owner, workspace, {
    pictures,
    measurementId: measurement.id,
    branchId: branches[0].id,
    notes: "Seal intact on arrival. The driver was present and signed the delivery note with a reservation.",
    items: [
      { severity: "severe", photoCount: 3, notes: "Top corner pushed in, two cartons affected." },
      { type: "wet", severity: "minor", responsibleParty: "unknown" },
    ],
  });
  await signInToApp(page, owner, { workspace });
  await openInspection(page);
  await saveScreenshot("inspection-detail");
  await scrollToText(page, "Linked measurement");
  await saveScreenshot("inspection-detail-end");
  await pressButton(page, "Photo 1");
  await saveScreenshot("photo-viewer");
  await pressButton(page, "Close");
  await pressButton(page, "Share");
  await saveScreenshot("inspection-share");
  await pressButton(page, "Close");

  let requestCount = 0;
  await page.route(isMediaUrl, (route) => (++requestCount > 2 ? undefined : route.fallback()));
  await pressButton(page, "Export PDF");
  await getVisibleText(page, "Preparing photo 3").waitFor();
  await saveScreenshot("inspection-export-progress");
  await pressButton(page, "Cancel");
  await pressButton(page, "Create correction");
  await page.getByRole("textbox", { name: "Overall notes" }).fill("Seal intact on arrival.");
  await scrollToText(page, "Corrects DR-");
  await saveScreenshot("inspection-form-correction");
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await getVisibleText(page, "Draft saved").waitFor({ state: "hidden" });
  await saveScreenshot("inspection-list");
});

test("inspection offline and failed upload", async ({ page, request, saveScreenshot }) => {
  const { owner, workspace } = await createCompany();
  await page.clock.install();
  await signInToApp(page, owner, { workspace });
  await openInspectionList(page);
  await saveScreenshot("inspection-list-empty");
  await pressButton(page, "Back");
  await setMediaFaults(request, workspace, { failureCount: 100 });
  await disconnectApi(page);
  await startInspection(page);
  await takePhoto(page);
  await submitInspection(page);
  await page.clock.fastForward(4000);
  await saveScreenshot("inspection-detail-offline");
  await reconnectApi(page);
  await getVisibleText(page, "Uploading").waitFor();
  await saveScreenshot("inspection-detail-uploading");
  while (!(await getVisibleText(page, "Upload failed").isVisible())) {
    await page.clock.fastForward(20_000);
    await page.waitForTimeout(500);
  }
  await saveScreenshot("inspection-detail-upload-failed");
  await pressButton(page, "Discard");
  await pressButton(page.getByRole("dialog"), "Discard");
  await saveScreenshot("inspection-detail-missing");
});

test("inspection list loading and failing", async ({ page, saveScreenshot }) => {
  const { owner, workspace } = await createCompany();
  await signInToApp(page, owner, { workspace });
  const heldRoutes = [];
  await page.route("**/inspections?*", (route) => heldRoutes.push(route));
  await openInspectionList(page);
  await saveScreenshot("inspection-list-loading");
  for (const route of heldRoutes) {
    await route.fulfill({ response: await route.fetch(), status: 403, json: { code: "forbidden" } });
  }
  await getVisibleText(page, "Couldn't load").waitFor();
  await saveScreenshot("inspection-list-error");
});

test("inspection detail loading and failing", async ({ page, saveScreenshot }) => {
  const { owner, workspace } = await createCompany();
  const original = await createInspection(owner, workspace, { shipmentRef: "SHP-20377" });
  await createInspection(owner, workspace, { shipmentRef: "SHP-20377", correctsInspectionId: original.id });
  // The original is left out of every list, as a report that is older than the phone's cache would be.
  await page.route("**/inspections?*", async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({ response, json: { ...body, items: body.items.filter(({ id }) => id !== original.id) } });
  });
  await signInToApp(page, owner, { workspace });
  await openInspection(page, "SHP-20377");
  await disconnectApi(page);
  const releaseReport = await holdRequests(page, `**/inspections/${original.id}`);
  await pressButton(page, /^Corrects DR-/);
  await saveScreenshot("inspection-detail-loading");
  releaseReport();
  await getVisibleText(page, "Couldn't load the report").waitFor();
  await saveScreenshot("inspection-detail-error");
});

test("inspection for a viewer, imperial, with long text and no connection", async ({ page, saveScreenshot }) => {
  const company = await createCompany({ unitSystem: "imperial", branchNames: [LONG_REFERENCE.slice(30)] });
  const { owner, workspace, branches } = company;
  const measurement = await createMeasurement(owner, workspace, { barcode: "7".repeat(400) });
  await createInspection(owner, workspace, {
    shipmentRef: LONG_REFERENCE,
    branchId: branches[0].id,
    measurementId: measurement.id,
    items: [{ type: "punctured", notes: LONG_NOTES, photoCount: 6 }],
  });
  await owner.api.deleteMeasurement(measurement.id);
  await signInToApp(page, await addMember(company, "viewer"), { workspace });
  await openInspectionList(page);
  await saveScreenshot("inspection-list-long-text");
  await disconnectApi(page);
  await page.getByRole("button", { name: LONG_REFERENCE }).click();
  await saveScreenshot("inspection-detail-long-text");
  await scrollToText(page, "Linked measurement");
  await saveScreenshot("inspection-detail-viewer-imperial");
  await pressButton(page, "Export PDF");
  await scrollToText(page, "1. Punctured");
  await saveScreenshot("inspection-export-error");
  await pressButton(page, "Photo 1");
  await saveScreenshot("photo-viewer-offline");
});
