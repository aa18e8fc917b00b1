import { createAccount } from "../support/accounts.js";
import { signInToApp } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import { captureWhenGood, openLiveMeasure } from "../support/liveMeasure.js";

const TOUCH_STEP_COUNT = 10;

test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });

async function openSnapshotInReview(page) {
  await signInToApp(page, await createAccount(), { previewOptions: { depthSensor: "fixed" } });
  await openLiveMeasure(page);
  await captureWhenGood(page);
  const snapshot = page.getByRole("img", { name: "3D snapshot" });
  await snapshot.hover();
  return snapshot;
}

/** Moves one finger for each of `strokes`, whose `from` and `to` are `[x, y]` offsets from the centre of `locator`. */
async function swipeFingers(locator, strokes) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    const touchPoints = strokes.map(({ from, to }, id) => {
      const [offsetX, offsetY] = from.map((value, axis) => value + ((to[axis] - value) * step) / TOUCH_STEP_COUNT);
      return { id, x: x + width / 2 + offsetX, y: y + height / 2 + offsetY };
    });
    await session.send("Input.dispatchTouchEvent", { type: step === 0 ? "touchStart" : "touchMove", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

const REDRAWING_GESTURES = {
  "a sideways drag": [{ from: [-60, 0], to: [60, 0] }],
  "a pinch": [
    { from: [-20, 0], to: [-90, 0] },
    { from: [20, 0], to: [90, 0] },
  ],
};

for (const [name, strokes] of Object.entries(REDRAWING_GESTURES)) {
  test(`${name} changes the view of the 3D snapshot`, async ({ page }) => {
    const snapshot = await openSnapshotInReview(page);
    const initialPicture = await snapshot.screenshot();

    await swipeFingers(snapshot, strokes);

    await expect.poll(async () => initialPicture.equals(await snapshot.screenshot())).toBe(false);
  });
}

test("a vertical drag on the 3D snapshot scrolls the page", async ({ page }) => {
  const snapshot = await openSnapshotInReview(page);
  const { y: initialY } = await snapshot.boundingBox();

  await swipeFingers(snapshot, [{ from: [0, 70], to: [0, -70] }]);

  await expect.poll(async () => (await snapshot.boundingBox()).y).toBeLessThan(initialY - 50);
});
