const MAIL_LINK = /^cubemark:\/\/\/?(magic|invite)\/?\?token=([\w.~-]+)/;

/** Returns `{kind: "magic" | "invite", token}` for a link from a Cubemark mail, or null for any other URL. */
export function parseMailLink(url) {
  const [, kind, token] = MAIL_LINK.exec(url) ?? [];
  return kind ? { kind, token } : null;
}
