import { createAccount } from "../support/accounts.js";
import { signInToApp } from "../support/app.js";
import { test } from "../support/fixtures.js";
import { getHeading, pressButton } from "../support/locators.js";

test.beforeEach(async ({ page }) => signInToApp(page, await createAccount()));

test("a screen that throws while rendering", async ({ page, saveScreenshot }) => {
  await pressButton(page, "Settings");
  // The Time Zone screen normalises its search text on each render.
  await page.evaluate(() => delete String.prototype.normalize);
  await pressButton(page, /Time zone/);
  await getHeading(page, "Something went wrong").waitFor();
  await saveScreenshot("crash");
});

test("storage that cannot be read", async ({ page, saveScreenshot }) => {
  await page.evaluate(() => localStorage.setItem("cubemark/login", "{"));
  await page.reload();
  await getHeading(page, /storage/).waitFor();
  await saveScreenshot("storage-error");
});
