import { DEV_PORTS } from "../ports.js";
import { startInbox } from "./inbox.js";

await startInbox({
  port: DEV_PORTS.smtp,
  onMail: ({ to, subject, link, code }) => console.log(`To ${to}: ${subject}\n  Link: ${link}\n  Code: ${code}`),
});
