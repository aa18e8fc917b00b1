// Drives the panel, which the flows' API serves at /admin.
import { randomUUID } from "node:crypto";

import { encodePly } from "@cubemark/common/snapshot/ply";
import { expect } from "@playwright/test";

import { createMeasurement } from "../support/accounts.js";
import { getButton } from "../support/locators.js";
import { downloadCsvRows } from "../support/measurementScreens.js";
import { createGalleryFile } from "../support/pictures.js";

const TOKEN_KEY = "cubemark.sessionToken";

export function getPanelUrl(path = "") {
  return `${process.env.E2E_API_URL}/admin/${path}`;
}

export function getWorkspaceUrl(workspace, path) {
  return getPanelUrl(`workspaces/${workspace.id}/${path}`);
}

/** Stores the session of `account`, as signing in would. */
export async function storeSession(page, account) {
  await page.goto(getPanelUrl("not-a-page"));
  await page.evaluate(([key, token]) => localStorage.setItem(key, token), [TOKEN_KEY, account.token]);
}

/** Opens `path` of the company's workspace as its owner, or as `account`. */
export async function openPanel(page, { workspace, owner }, path, account = owner) {
  await storeSession(page, account);
  await page.goto(getWorkspaceUrl(workspace, path));
}

export function getLink(scope, name) {
  return scope.getByRole("link", { name, exact: true });
}

export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true });
}

export function getDialog(page, name) {
  return page.getByRole("dialog", { name, exact: true });
}

export function selectOption(scope, label, optionLabel) {
  return scope.getByRole("combobox", { name: label, exact: true }).selectOption({ label: optionLabel });
}

export function openPage(page, name) {
  return getLink(page.getByRole("navigation", { name: "Pages" }), name).click();
}

/** Asserts the titles of the measurement or inspection table's rows, in order. */
export function expectRowTitles(page, expectedTitles) {
  return expect(page.getByRole("rowheader").getByRole("link")).toHaveText(expectedTitles);
}

export async function submitSignIn(page, { email, password }) {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign in").click();
}

export async function selectCustomRange(page, fromDate, toDate) {
  await page.getByRole("button", { name: /^Period/ }).click();
  await getField(page, "From").fill(fromDate);
  await getField(page, "To").fill(toDate);
  await getButton(page, "Apply").click();
}

/** Exports through the Export menu, and resolves to one object per CSV row, keyed by the header. */
export async function exportCsvRecords(page) {
  await page.getByRole("button", { name: /^Export/ }).click();
  const [header, ...rows] = await downloadCsvRows(page, page.getByRole("button", { name: /^CSV/ }));
  return rows.map((cells) => Object.fromEntries(cells.map((cell, index) => [header[index], cell])));
}

/** Saves one measurement per entry of `fieldsList`, in order, so that the last is the newest. */
export async function createMeasurements({ workspace, owner }, fieldsList) {
  const measurements = [];
  for (const { account = owner, ...fields } of fieldsList) {
    measurements.push(await createMeasurement(account, workspace, fields));
  }
  return measurements;
}

export function listNumberedReferences(count, prefix = "PO") {
  return Array.from({ length: count }, (_, index) => ({ reference: `${prefix}-${index + 1}` }));
}

/** Saves PO-SENSOR: captured as 50 × 40 × 31.2 cm, edited to a height of 30, with two photos and a snapshot. */
export async function createSensorMeasurement({ workspace, owner }, fields) {
  const uploadFile = async (bytes) => (await owner.api.uploadMedia(workspace.id, new Blob([bytes]))).fileKey;
  const createPhoto = async (size) => ({
    id: randomUUID(),
    fileKey: await uploadFile(createGalleryFile({ size }).buffer),
    takenAt: null,
    imported: true,
  });
  return createMeasurement(owner, workspace, {
    reference: "PO-SENSOR",
    source: "lidar",
    sensorLengthCm: 50,
    sensorWidthCm: 40,
    sensorHeightCm: 31.2,
    trackingQuality: "good",
    modelFileKey: await uploadFile(encodePly(Float32Array.of(0, 0.3, 0, 0.25, 0.1, 0.2))),
    photos: [await createPhoto([640, 480]), await createPhoto([800, 600])],
    ...fields,
  });
}

/** Routes the API requests whose path matches `pathPattern` to `handleRoute`. Returns a function that undoes it. */
export async function interceptApi(page, pathPattern, handleRoute) {
  const isMatch = ({ pathname }) => !pathname.startsWith("/admin") && pathPattern.test(pathname);
  await page.route(isMatch, handleRoute);
  return () => page.unroute(isMatch);
}

export function failApi(page, pathPattern) {
  return interceptApi(page, pathPattern, (route) => route.abort());
}
