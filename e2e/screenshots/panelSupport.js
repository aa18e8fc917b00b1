import { createApi } from "../support/accounts.js";
import { expect, test as baseTest } from "../support/fixtures.js";
import { getSeededLogin } from "./sampleData.js";

const VIEWPORTS = [
  { width: 768, height: 1024 },
  { width: 1920, height: 1080 },
  { width: 1440, height: 900 },
];

async function waitForContent(page) {
  await expect(page.locator("h1")).toBeAttached();
  await expect(page.getByRole("status", { name: "Loading" })).toHaveCount(0);
}

/** Resolves to the seeded company as `{workspace, owner}`, where `owner` is the test login with `role`. */
export async function logInToSeededCompany(role = "owner") {
  const { token } = await createApi().logIn(getSeededLogin(role));
  const api = createApi(token);
  const { items: workspaces } = await api.listWorkspaces();
  return { workspace: workspaces.find(({ type }) => type === "company"), owner: { token, api } };
}

export const test = baseTest.extend({
  /** Returns a function that saves the page as NAME-WIDTH.png at each supported width. */
  saveAtEachWidth: async ({ page, saveScreenshot }, provide) => {
    await provide(async (name, { isLoading = false, viewports = VIEWPORTS, ...options } = {}) => {
      if (!isLoading) await waitForContent(page);
      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        await saveScreenshot(`${name}-${viewport.width}`, options);
      }
    });
  },
});
