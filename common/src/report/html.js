import { formatTimestamp } from "../dates.js";
import { getWorstSeverity, listNumberedPhotos, listSummaryFacts } from "../inspections.js";
import {
  DAMAGE_TYPE_LABELS,
  NO_BRANCH_LABEL,
  RESPONSIBLE_PARTY_LABELS,
  SEVERITY_LABELS,
  VERIFY_WARNING,
  formatReportNumber,
} from "../labels.js";
import { SEVERITY_TONES } from "../tokens.js";
import { getReportFileName } from "./fileName.js";
import { html } from "./markup.js";
import { renderPhotoSection } from "./photoSection.js";
import { createReportStylesheet } from "./stylesheet.js";

const MAX_NARROW_FACT_LENGTH = 60;

function renderFacts(facts) {
  const renderFact = ({ label, value }) =>
    html`<div class="fact ${value.length > MAX_NARROW_FACT_LENGTH && "wide"}">
      <dt class="label">${label}</dt>
      <dd><bdi>${value}</bdi></dd>
    </div>`;
  return html`<dl class="facts">${facts.map(renderFact)}</dl>`;
}

function renderSeverity(severity) {
  return html`<span class="badge ${SEVERITY_TONES[severity]}">${SEVERITY_LABELS[severity]}</span>`;
}

function renderHeader(workspaceName, reportNumber) {
  return html`<header>
    <div class="issuer">
      <p class="workspace"><bdi>${workspaceName}</bdi></p>
      <h1>Damage inspection report</h1>
    </div>
    <div class="report-number">
      <p class="label">Report number</p>
      <strong>${reportNumber}</strong>
    </div>
  </header>`;
}

function renderCorrectionNotices({ correctsInspectionId, correctionIds = [] }) {
  const correctionNumbers = correctionIds.map(formatReportNumber).join(", ");
  return [
    correctsInspectionId &&
      html`<p class="notice primary">This report corrects ${formatReportNumber(correctsInspectionId)}.</p>`,
    correctionNumbers && html`<p class="notice warning">This report is corrected by ${correctionNumbers}.</p>`,
  ];
}

function renderOverview(inspection, timeZone) {
  const { shipmentRef, branchName, createdByName, submittedAt, receivedAt } = inspection;
  const facts = [
    { label: "Shipment reference", value: shipmentRef },
    { label: "Branch", value: branchName ?? NO_BRANCH_LABEL },
    { label: "Inspector", value: createdByName },
    { label: "Submitted", value: formatTimestamp(submittedAt, timeZone) },
    { label: "Received by server", value: receivedAt ? formatTimestamp(receivedAt, timeZone) : "Pending at export" },
    { label: "Highest severity", value: renderSeverity(getWorstSeverity(inspection)) },
  ];
  return html`<section class="overview panel primary">${renderFacts(facts)}</section>`;
}

function formatPhotoRange(item, numberedPhotos) {
  const numbers = numberedPhotos.filter((entry) => entry.item === item).map((entry) => entry.number);
  return numbers.length > 1 ? `${numbers[0]}–${numbers[numbers.length - 1]}` : numbers[0];
}

function renderDamageItem(item, itemNumber, numberedPhotos) {
  const notesRow = html`<tr>
    <td></td>
    <td colspan="4" class="item-notes text">${item.notes}</td>
  </tr>`;
  return html`<tbody>
    <tr>
      <td>${itemNumber}</td>
      <td><strong>${DAMAGE_TYPE_LABELS[item.type]}</strong></td>
      <td>${renderSeverity(item.severity)}</td>
      <td>${RESPONSIBLE_PARTY_LABELS[item.responsibleParty]}</td>
      <td>${formatPhotoRange(item, numberedPhotos)}</td>
    </tr>
    ${item.notes && notesRow}
  </tbody>`;
}

function renderDamageTable(items, numberedPhotos) {
  return html`<h2>Damage found</h2>
    <table>
      <thead>
        <tr>
          <th class="item-number">Item</th>
          <th>Damage type</th>
          <th>Severity</th>
          <th>Responsible party</th>
          <th>Photos</th>
        </tr>
      </thead>
      ${items.map((item, index) => renderDamageItem(item, index + 1, numberedPhotos))}
    </table>`;
}

function renderNotes(notes) {
  return html`<h2>Inspector's notes</h2>
    <div class="panel text neutral">${notes}</div>`;
}

function renderMeasurement(summary, formatOptions) {
  return html`<section class="unbreakable">
    <h2>Linked measurement</h2>
    <div class="panel violet">
      ${renderFacts(listSummaryFacts(summary, formatOptions))}
      ${summary.needsVerification && html`<p class="notice warning">${VERIFY_WARNING}</p>`}
    </div>
  </section>`;
}

/**
 * Builds the printable report, which loads nothing from the network and fits A4 and Letter.
 * `photoUris` maps each photo's id to a data URI; a missing entry throws.
 */
export function buildReportHtml({ inspection, workspace, units, photoUris }) {
  const { timeZone } = workspace;
  const reportNumber = formatReportNumber(inspection.id);
  const numberedPhotos = listNumberedPhotos(inspection);
  const title = html`<title>${getReportFileName(inspection, timeZone).replace(/\.pdf$/, "")}</title>`;
  const body = html`${[
    renderHeader(workspace.name, reportNumber),
    renderCorrectionNotices(inspection),
    renderOverview(inspection, timeZone),
    renderDamageTable(inspection.items, numberedPhotos),
    inspection.notes && renderNotes(inspection.notes),
    inspection.measurementSummary && renderMeasurement(inspection.measurementSummary, { units, timeZone }),
    renderPhotoSection(numberedPhotos, { photoUris, timeZone }),
  ]}`;
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${title.markup}
<style>${createReportStylesheet(reportNumber)}</style>
</head>
<body>${body.markup}</body>
</html>`;
}
