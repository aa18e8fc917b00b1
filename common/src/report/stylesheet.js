import { COLORS, TONES } from "../tokens.js";

export const PAGE_MARGINS_PT = { top: 36, right: 40, bottom: 44, left: 40 };

const FONT_FAMILY = '-apple-system, Roboto, "Helvetica Neue", Arial, sans-serif';

// WebKit on iOS takes its margins from the print options, and is the only engine with -webkit-touch-callout.
function createPageRule(reportNumber) {
  const { top, right, bottom, left } = PAGE_MARGINS_PT;
  const footerStyle = `font: 10px ${FONT_FAMILY}; color: ${COLORS.mutedText};`;
  return `
    @supports not (-webkit-touch-callout: none) {
      @page {
        margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
        @bottom-left { content: "Damage inspection report ${reportNumber}"; ${footerStyle} }
        @bottom-right { content: "Page " counter(page) " of " counter(pages); ${footerStyle} }
      }
    }`;
}

const TONE_RULES = Object.entries(TONES)
  .map(([name, tone]) => `.${name} { --solid: ${tone.solid}; --tint: ${tone.tint}; --on-tint: ${tone.onTint}; }`)
  .join("\n");

// WebKit ignores break rules on table rows, flex items and headings, but never splits an inline block.
// Each such block is a line of the body, which therefore allows single lines at a page break.
const CONTENT_RULES = `
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  html { -webkit-text-size-adjust: 100%; }
  body { font: 12px/1.45 ${FONT_FAMILY}; color: ${COLORS.text}; overflow-wrap: anywhere; }
  body { orphans: 1; widows: 1; }
  .unbreakable { display: inline-block; width: 100%; vertical-align: top; break-inside: avoid; }
  .label, th { font-size: 9.5px; font-weight: 600; letter-spacing: 0.5px; text-transform: uppercase; }
  .label, th, .muted { color: ${COLORS.mutedText}; }
  .text { white-space: pre-wrap; unicode-bidi: plaintext; orphans: 2; widows: 2; }

  header { display: flex; align-items: flex-end; gap: 24px; padding-bottom: 10px; }
  header { border-bottom: 2px solid ${COLORS.ink}; }
  .issuer { flex: 1; }
  .workspace { font-size: 14px; font-weight: 700; color: ${TONES.primary.solid}; }
  h1 { font-size: 25px; line-height: 1.2; font-weight: 800; letter-spacing: -0.3px; color: ${COLORS.ink}; }
  .report-number { text-align: right; white-space: nowrap; }
  .report-number strong { font-size: 17px; }
  h2 { padding: 14px 0 6px; font-size: 14px; color: ${COLORS.ink}; break-after: avoid; }

  .panel { padding: 10px 14px; border-radius: 12px; background: #F9F9F9; border-left: 4px solid var(--solid); }
  .panel { -webkit-box-decoration-break: clone; box-decoration-break: clone; }
  .overview, .notice { margin-top: 12px; }
  .notice { padding: 7px 12px; border-radius: 8px; background: var(--tint); color: var(--on-tint); font-weight: 600; }
  .facts { display: grid; grid-template-columns: 1.15fr 1fr 1fr; gap: 7px 16px; }
  .facts + .notice { margin-top: 8px; }
  .fact dd { font-weight: 600; }
  .fact.wide { grid-column: 1 / -1; }
  .fact.wide dd { font-weight: 400; }
  .badge { padding: 2px 9px; border-radius: 10px; background: var(--tint); color: var(--on-tint); font-weight: 700; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 6px 8px; text-align: left; vertical-align: top; }
  th { border-bottom: 1px solid ${COLORS.outline}; }
  tbody { border-bottom: 1px solid ${COLORS.divider}; break-inside: avoid; }
  .item-number { width: 8%; }
  .item-notes { padding-top: 0; color: ${COLORS.secondaryText}; }

  .photo-row { display: flex; justify-content: space-between; padding-top: 8px; }
  figure { width: 49%; border: 1px solid ${COLORS.divider}; border-radius: 12px; overflow: hidden; }
  figure img { display: block; width: 100%; height: 246px; object-fit: contain; background: #F9F9F9; }
  .photo-row.portrait img { height: 390px; }
  figcaption { padding: 6px 10px 7px; font-size: 11px; line-height: 1.35; }
  .checksum { font-size: 8px; }
`;

export function createReportStylesheet(reportNumber) {
  return [createPageRule(reportNumber), TONE_RULES, CONTENT_RULES].join("\n");
}
