import { createCompany } from "../support/accounts.js";
import { expect, test } from "../support/fixtures.js";
import { createInspection } from "../support/inspections.js";
import { getButton, getHeading } from "../support/locators.js";
import { readPdf } from "../support/pdf.js";
import {
  createMeasurements,
  expectRowTitles,
  failApi,
  getDialog,
  getLink,
  openPanel,
  selectCustomRange,
  selectOption,
} from "./helpers.js";

const PHOTO_TIME_TEXT = "1 Jul 2026, 14:32:05 UTC+02:00";

async function openReport(page, getFields = () => ({})) {
  const company = await createCompany();
  const { id } = await createInspection(company.owner, company.workspace, await getFields(company));
  await openPanel(page, company, `inspections?inspection=${id}`);
  return getDialog(page, "Damage report");
}

test("each filter keeps only its reports", async ({ page }) => {
  const company = await createCompany({ branchNames: ["Lyon"] });
  const cases = [
    { label: "Branch", option: "Lyon", fields: { branchId: company.branches[0].id } },
    { label: "Damage type", option: "Wet", fields: { items: [{}, { type: "wet" }] } },
    { label: "Severity", option: "Severe", fields: { items: [{ severity: "severe" }] } },
    { label: "Responsible party", option: "Shipper", fields: { items: [{ responsibleParty: "shipper" }] } },
  ];
  for (const { option, fields } of cases) {
    await createInspection(company.owner, company.workspace, { shipmentRef: option, ...fields });
  }
  await openPanel(page, company, "inspections");

  for (const { label, option } of cases) {
    await selectOption(page, label, option);
    await expectRowTitles(page, [option]);
    await getButton(page, "Clear filters").click();
  }
});

test("a date range keeps the reports submitted in it", async ({ page }) => {
  const company = await createCompany();
  const submittedAt = "2025-10-26T23:30:00+01:00";
  await createInspection(company.owner, company.workspace, { shipmentRef: "OLD", createdAt: submittedAt, submittedAt });
  await createInspection(company.owner, company.workspace, { shipmentRef: "NEW" });
  await openPanel(page, company, "inspections");
  await selectCustomRange(page, "2025-10-26", "2025-10-26");

  await expectRowTitles(page, ["OLD"]);
});

test("a report shows each damage item with timestamped photos", async ({ page }) => {
  const report = await openReport(page, () => ({ items: [{ severity: "severe", notes: "Corner caved in" }] }));

  const expectedText = /Severe.*Carrier.*Corner caved in.*Taken 1 Jul 2026, 14:32:05/;
  await expect(report.getByRole("region", { name: "1. Crushed" })).toContainText(expectedText);
});

test("a report and its measurement link to each other", async ({ page }) => {
  const report = await openReport(page, async (company) => {
    const [{ id }] = await createMeasurements(company, [{ reference: "PO-1" }]);
    return { measurementId: id };
  });

  await getLink(report, "Open measurement").click();
  await getDialog(page, "Measurement").getByRole("link", { name: /^DR-/ }).click();

  await expect(getHeading(report, "SHP-20418")).toBeVisible();
});

test("a correction links to the report that it corrects", async ({ page }) => {
  const report = await openReport(page, async ({ owner, workspace }) => ({
    correctsInspectionId: (await createInspection(owner, workspace)).id,
  }));

  await report.getByRole("link", { name: /^DR-/ }).click();

  await expect(report).toContainText("This report was corrected by");
});

test("the printed report has the damage and all 30 photos", async ({ page, context }, testInfo) => {
  await openReport(page, () => ({ items: Array(3).fill({ severity: "severe", photoCount: 10 }) }));
  await getButton(page, "Print or save PDF").click();
  const frame = page.getByTitle("Printable report");
  await expect(frame.contentFrame().locator("img").last()).toHaveJSProperty("naturalWidth", 640);

  // Headless Chromium has no print dialog, so the frame's document is printed from a page of its own.
  const printPage = await context.newPage();
  await printPage.setContent(await frame.getAttribute("srcdoc"));
  await printPage.pdf({ path: testInfo.outputPath("report.pdf") });
  const { text, imageSizes } = await readPdf(testInfo.outputPath("report.pdf"));

  for (const expectedText of ["Northgate Freight", "SHP-20418", "Crushed", "Severe", "Carrier", PHOTO_TIME_TEXT]) {
    expect(text).toContain(expectedText);
  }
  expect(imageSizes).toHaveLength(30);
});

test("printing stops with a message when a photo is unreachable", async ({ page }) => {
  await failApi(page, /^\/media\//);
  await openReport(page);
  await getButton(page, "Print or save PDF").click();

  await expect(page.getByText("A photo didn't load, so the report wasn't printed.")).toBeVisible();
  await expect(page.getByTitle("Printable report")).toHaveCount(0);
});
