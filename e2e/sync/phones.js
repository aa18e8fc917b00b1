import { randomBytes, randomUUID } from "node:crypto";

import { expect, test as baseTest } from "@playwright/test";
import { PNG } from "pngjs";

import { createMemoryAdapters } from "../../app/testing/memoryAdapters.js";
import { createSimulatedPhone } from "../../app/testing/simulatedPhone.js";
import { startFaultProxy } from "./faultProxy.js";

export { expect };

/** Returns an image that no earlier call returned, because the server stores equal files once. */
export function createImageBytes() {
  const image = new PNG({ width: 4, height: 3 });
  randomBytes(image.data.length).copy(image.data);
  return PNG.sync.write(image);
}

/** Resolves to a phone on which `account` has opened `workspace`. Its `proxy` injects network faults. */
export async function startPhone(account, workspace, { clockSkewMs = 0, apiUrl = process.env.E2E_API_URL } = {}) {
  const proxy = await startFaultProxy(apiUrl);
  const phone = createSimulatedPhone({ apiUrl: proxy.url, deviceAdapters: createMemoryAdapters(randomUUID) });
  async function stop() {
    await phone.quit();
    proxy.close();
  }
  Object.assign(phone, { proxy, clockSkewMs, stop });
  await phone.launch();
  await phone.signIn(account, workspace.id);
  return phone;
}

export async function listHistory(account, measurementId) {
  return (await account.api.listMeasurementHistory(measurementId)).items;
}

export const test = baseTest.extend({
  /** `startPhone`, with the phone stopped after the test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
  openPhone: async ({}, provide) => {
    const phones = [];
    await provide(async (...parameters) => {
      const phone = await startPhone(...parameters);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.stop()));
  },
});
