// Drives the app's browser preview. A page with its own browser context is one phone.
import { expect } from "@playwright/test";

function isApiUrl(url) {
  return url.host === new URL(process.env.E2E_API_URL).host;
}

/** Opens the app with the stand-ins' `previewOptions`. `page.reload()` then restarts it, as after a kill. */
export async function openApp(page, previewOptions = {}) {
  const options = { apiUrl: process.env.E2E_API_URL, ...previewOptions };
  await page.addInitScript((initialOptions) => (globalThis.previewOptions = initialOptions), options);
  // A running preview would otherwise reload the page whenever a source file is saved.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await page.goto(process.env.E2E_APP_URL);
}

/** Changes stand-in options of the running app, until its next restart. */
export function setPreviewOptions(page, previewOptions) {
  return page.evaluate((options) => Object.assign(globalThis.previewOptions, options), previewOptions);
}

export async function submitSignIn(page, { email, password }) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

/** Starts on Sign in. */
export async function submitSignUp(page, { email, password }) {
  await page.getByRole("button", { name: "Create account" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Operator A");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("button", { name: "Create account" }).click();
}

/** Opens the app, signs `account` in and opens `workspace`, ending on Home. */
export async function signInToApp(page, account, { workspace = account.personalWorkspace, previewOptions } = {}) {
  await openApp(page, previewOptions);
  await submitSignIn(page, account);
  await page.getByRole("button", { name: workspace.name }).click();
  await expect(page.getByRole("button", { name: "History" })).toBeVisible();
}

/** Makes every API request of `page` fail, while the app itself can still be reloaded. */
export function disconnectApi(page) {
  return page.route(isApiUrl, (route) => route.abort("internetdisconnected"));
}

/** Undoes `disconnectApi`, and tells the app that the network is back. */
export async function reconnectApi(page) {
  await page.unroute(isApiUrl);
  await page.evaluate(() => globalThis.dispatchEvent(new Event("online")));
}

/** Delays the requests that match `urlPattern` until the function that this resolves to is called. */
export async function holdRequests(page, urlPattern) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => release.then(() => route.fallback()));
  return releaseRequests;
}

/** Finds `text` on the screen in front; screens lower in the stack stay in the page, hidden. */
export function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}
