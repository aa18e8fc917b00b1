const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };
const CONTROL_CHARACTERS_EXCEPT_WHITESPACE = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\u007F-\u009F]/g;

function escapeText(text) {
  return text.replace(CONTROL_CHARACTERS_EXCEPT_WHITESPACE, " ").replace(/[&<>"']/g, (match) => ENTITIES[match]);
}

function serializeValue(value) {
  if (value === null || value === undefined || value === false) return "";
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  return value.markup ?? escapeText(String(value));
}

/** A template tag that returns `{markup}`. It escapes every interpolated value, except its own results. */
export function html(strings, ...values) {
  return { markup: strings.map((string, index) => string + serializeValue(values[index])).join("") };
}
