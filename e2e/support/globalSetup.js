// Starts the API, its database, the inbox and the app preview on free ports, and passes their addresses to the
// flows as environment variables.
import { once } from "node:events";
import { appendFileSync, mkdirSync, mkdtempSync, openSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";

import getPort from "get-port";
import sirv from "sirv";

import { startTemporaryApi } from "../../dev/apiProcess.js";
import { startInbox } from "../../dev/inbox/inbox.js";

async function serveDirectory(directory) {
  // `dev` makes sirv read the directory on each request; the build fills it after this starts.
  const server = createServer(sirv(directory, { dev: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  return server;
}

export default async function startServices({ metadata, projects }) {
  const runDirectory = mkdtempSync(join(tmpdir(), "cubemark-e2e-"));
  const [appDirectory, panelDirectory, mediaDirectory] = ["app", "panel", "media"].map((name) =>
    join(runDirectory, name),
  );
  const { outputDir: outputDirectory } = projects[0];
  for (const directory of [appDirectory, panelDirectory, outputDirectory]) mkdirSync(directory, { recursive: true });
  // The API mounts /admin only when the panel exists at its start; the build then replaces this page.
  writeFileSync(join(panelDirectory, "index.html"), "");
  const mailPath = join(runDirectory, "mail.jsonl");
  writeFileSync(mailPath, "");

  const inbox = await startInbox({ port: 0, onMail: (mail) => appendFileSync(mailPath, `${JSON.stringify(mail)}\n`) });
  const appServer = await serveDirectory(appDirectory);
  const apiPort = await getPort({ host: "127.0.0.1" });
  const api = await startTemporaryApi({
    port: apiPort,
    isSeeded: metadata.isSeeded,
    logFileDescriptor: openSync(join(outputDirectory, "api.log"), "w"),
    variables: {
      PANEL_URL: `http://127.0.0.1:${apiPort}/admin`,
      PANEL_DIRECTORY: panelDirectory,
      MEDIA_DIRECTORY: mediaDirectory,
      SMTP_HOST: "127.0.0.1",
      SMTP_PORT: String(inbox.server.address().port),
      BCRYPT_ROUNDS: "4",
      IP_RATE_LIMIT: "100000",
    },
  });

  Object.assign(process.env, {
    E2E_API_URL: api.url,
    E2E_DATABASE_URL: api.databaseUrl,
    E2E_APP_URL: process.env.APP_PREVIEW_URL ?? `http://127.0.0.1:${appServer.address().port}`,
    E2E_APP_DIRECTORY: appDirectory,
    E2E_PANEL_DIRECTORY: panelDirectory,
    E2E_MAIL_PATH: mailPath,
  });

  return async function stopServices() {
    await api.stop();
    appServer.close();
    inbox.close();
    rmSync(runDirectory, { recursive: true });
  };
}
