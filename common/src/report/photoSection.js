import { describePhotoTime } from "../inspections.js";
import { DAMAGE_TYPE_LABELS } from "../labels.js";
import { html } from "./markup.js";

const PHOTOS_PER_ROW = 2;

function renderFigure({ photo, number, item, itemNumber }, { photoUris, timeZone }) {
  const uri = photoUris[photo.id];
  if (!uri) throw new Error(`photoUris has no entry for photo ${photo.id}.`);
  return html`<figure>
    <img src="${uri}" alt="Photo ${number}" />
    <figcaption>
      <p><strong>Photo ${number}</strong> · Item ${itemNumber}, ${DAMAGE_TYPE_LABELS[item.type]}</p>
      <p>${describePhotoTime(photo, timeZone)}</p>
      ${photo.sha256 && html`<p class="checksum muted">SHA-256 ${photo.sha256}</p>`}
    </figcaption>
  </figure>`;
}

function renderRow(entries, options) {
  const hasPortrait = entries.some(({ photo }) => photo.height > photo.width);
  return html`<div class="photo-row ${hasPortrait && "portrait"}">
    ${entries.map((entry) => renderFigure(entry, options))}
  </div>`;
}

function splitIntoRows(entries) {
  return Array.from({ length: Math.ceil(entries.length / PHOTOS_PER_ROW) }, (_, rowIndex) =>
    entries.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW),
  );
}

function renderIntroduction(numberedPhotos) {
  const hasImport = numberedPhotos.some(({ photo }) => photo.imported);
  const hasChecksum = numberedPhotos.some(({ photo }) => photo.sha256);
  return html`<h2>Photos (${numberedPhotos.length})</h2>
    <p class="muted">
      Camera photos are stamped from the device's clock.
      ${hasImport && "Imported photos come from its gallery and keep their own time."}
      ${hasChecksum && "Checksums identify the full-size files on the server."}
    </p>`;
}

/** Renders the entries of `listNumberedPhotos`. The heading shares a block with the first row, to stay on its page. */
export function renderPhotoSection(numberedPhotos, options) {
  return splitIntoRows(numberedPhotos).map(
    (entries, rowIndex) =>
      html`<div class="unbreakable">
        ${rowIndex === 0 && renderIntroduction(numberedPhotos)} ${renderRow(entries, options)}
      </div>`,
  );
}
