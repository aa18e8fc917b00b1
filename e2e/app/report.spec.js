import { readFile } from "node:fs/promises";

import { formatTimestamp } from "@cubemark/common/dates";
import { formatReportNumber } from "@cubemark/common/labels";

import { addMember, createCompany, createMeasurement } from "../support/accounts.js";
import { disconnectApi, getVisibleText, reconnectApi, signInToApp } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import {
  createInspection,
  getDamageItem,
  listInspections,
  openInspection,
  startInspection,
  submitInspection,
  takePhoto,
} from "../support/inspections.js";
import { pressButton } from "../support/locators.js";
import { exportPdf, installPdfPrinter } from "../support/pdf.js";
import { createGalleryFile } from "../support/pictures.js";

const PAPERS = [
  { name: "A4", unitSystem: "metric", size: [595, 842] },
  { name: "Letter", unitSystem: "imperial", size: [612, 792] },
];

test.beforeEach(({ page }) => installPdfPrinter(page));

async function openNewReport(page, { settings, ...fields } = {}) {
  const { owner, workspace } = await createCompany(settings);
  const inspection = await createInspection(owner, workspace, fields);
  await signInToApp(page, owner, { workspace });
  await openInspection(page, inspection.shipmentRef);
  return inspection;
}

test("acceptance 8: the PDF has the damage type, severity, responsible party and photo timestamps", async ({
  page,
}) => {
  const { owner, workspace } = await createCompany();
  await signInToApp(page, owner, { workspace });
  await startInspection(page, { type: "Punctured", severity: "Severe", party: "Carrier" });
  await takePhoto(getDamageItem(page));
  await takePhoto(getDamageItem(page));
  await submitInspection(page);
  await expect(getVisibleText(page, "Synced", { exact: true })).toBeVisible();

  const pdf = await exportPdf(page);

  const [{ id, items }] = await listInspections(owner, workspace);
  expect(pdf.text).toContain("Punctured Severe Carrier");
  for (const { takenAt } of items[0].photos) {
    expect(pdf.text).toContain(`Taken ${formatTimestamp(takenAt, workspace.timeZone)}`);
  }
  expect(pdf.imageSizes).toHaveLength(2);
  expect(pdf.fileName).toMatch(new RegExp(`^Damage-report_SHP-20418_[\\d-]{10}_${formatReportNumber(id)}\\.pdf$`));
});

for (const { name, unitSystem, size } of PAPERS) {
  test(`30 photos print on ${name}, resized, with none split and no page blank`, async ({ page }) => {
    const pictures = [1, 1, 1, 6, 1].map(
      (orientation) => new Blob([createGalleryFile({ size: [2048, 1536], orientation }).buffer]),
    );
    const items = [{ photoCount: 10, notes: "Torn wrap. ".repeat(180) }, { photoCount: 10 }, { photoCount: 10 }];
    await openNewReport(page, { settings: { unitSystem }, items, pictures, notes: "Seal intact. ".repeat(150) });

    const pdf = await exportPdf(page);

    expect(pdf.imageSizes).toHaveLength(30);
    expect(Math.max(...pdf.imageSizes.flatMap(Object.values))).toBe(1200);
    for (const { text, imageSizes, size: pageSize } of pdf.pages) {
      expect(text.match(/Photo \d+ · Item/g) ?? []).toHaveLength(imageSizes.length);
      expect(text).toMatch(/Torn wrap|Seal intact|Photo \d+/);
      expect(pageSize).toEqual(size.map((points) => expect.closeTo(points, -0.5)));
    }
  });
}

test("markup and non-Latin text stay text in the PDF", async ({ page }) => {
  const markup = "<img src=x onerror=alert(1)>";
  await openNewReport(page, { settings: { name: `A ${markup}` }, notes: `${markup} Łódź 東京 Груз` });

  const pdf = await exportPdf(page);

  expect(pdf.text).toContain(`A ${markup}`);
  expect(pdf.text).toContain(`${markup} Łódź 東京 Груз`);
  expect(pdf.imageSizes).toHaveLength(1);
});

test("export stops with a message while a photo is neither on the phone nor reachable", async ({ page }) => {
  await openNewReport(page);
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await disconnectApi(page);

  await pressButton(page, "Export PDF");

  await expect(getVisibleText(page, "Photo 1 isn't on this device and couldn't be downloaded.")).toBeVisible();
  expect(downloads).toEqual([]);
  await reconnectApi(page);
  expect((await exportPdf(page)).imageSizes).toHaveLength(1);
});

test("the PDF keeps the measurement as it was at submission", async ({ page }) => {
  const { owner, workspace } = await createCompany();
  const measurement = await createMeasurement(owner, workspace);
  await createInspection(owner, workspace, { measurementId: measurement.id });
  await owner.api.updateMeasurement(measurement.id, { lengthCm: 99 });
  await signInToApp(page, owner, { workspace });
  await openInspection(page);

  expect((await exportPdf(page)).text).toContain("50 × 40 × 30 cm");
});

test("a viewer reads and exports a report, but cannot create or correct one", async ({ page }) => {
  const company = await createCompany();
  await createInspection(company.owner, company.workspace, { items: [{ type: "wet", notes: "Bottom layer soaked" }] });
  await signInToApp(page, await addMember(company, "viewer"), { workspace: company.workspace });
  await expect(page.getByRole("button", { name: "New Inspection" })).toHaveCount(0);

  await openInspection(page);

  await expect(getVisibleText(page, "Bottom layer soaked")).toBeVisible();
  await expect(page.getByRole("button", { name: "Create correction" })).toHaveCount(0);
  expect((await exportPdf(page)).text).toContain("Wet Moderate Carrier");
});

test("Share sends a text summary", async ({ page }) => {
  const { id } = await openNewReport(page);

  await pressButton(page, "Share");
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, "Send this summary")]);

  const text = await readFile(await download.path(), "utf8");
  expect(text).toContain(`Damage report ${formatReportNumber(id)}\nShipment: SHP-20418`);
  expect(text).toContain("1. Crushed, moderate (1 photo)\nResponsible party: Carrier");
});
