import { once } from "node:events";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

function summarizeMail({ subject, text, html }, envelope) {
  return {
    to: envelope.rcptTo[0].address,
    subject,
    text,
    html,
    link: text.match(/https?:\/\/\S+/)?.[0],
    code: text.match(/Code: (\d+)/)?.[1],
  };
}

/** Starts an SMTP server on loopback that passes each mail to `onMail` and delivers none. */
export async function startInbox({ port, onMail }) {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledge) {
      simpleParser(stream)
        .then((mail) => onMail(summarizeMail(mail, envelope)))
        .then(() => acknowledge(), acknowledge);
    },
  });
  await once(smtpServer.listen(port, "127.0.0.1"), "listening");
  return smtpServer;
}
