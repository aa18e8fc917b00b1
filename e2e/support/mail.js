import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";

function listMail(email) {
  const lines = readFileSync(process.env.E2E_MAIL_PATH, "utf8").split("\n").slice(0, -1);
  return lines.map((line) => JSON.parse(line)).filter((mail) => mail.to === email);
}

/** Resolves to `{subject, text, html, link, code, token}` of the mail at `index` among those sent to `email`. */
export async function waitForMail(email, index = 0) {
  await expect.poll(() => listMail(email).length, { message: `mail to ${email}` }).toBeGreaterThan(index);
  const mail = listMail(email)[index];
  return { ...mail, token: new URLSearchParams(new URL(mail.link).hash.slice(1)).get("token") };
}
