import { test as baseTest, expect } from "@playwright/test";

import { PHONE_VIEWPORT } from "./config.js";

const TRANSITION_DURATION_MS = 400;

export { expect };

export const test = baseTest.extend({
  /** Fails the flow when a page throws an uncaught error. */
  pageErrors: [
    async ({ context }, provide) => {
      const pageErrors = [];
      context.on("weberror", (webError) => pageErrors.push(webError.error().stack));
      await provide(pageErrors);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],

  /** Returns a function that resolves to a phone-sized page with storage of its own: another device. */
  createPhone: async ({ browser }, provide) => {
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext({ viewport: PHONE_VIEWPORT });
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Returns a function that saves `page` as screenshots/PROJECT/NAME.png. */
  saveScreenshot: async ({ page }, provide, { project }) => {
    await provide(async (name, options) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png`, ...options });
    });
  },
});
