import { describePhotoTime } from "@cubemark/common/inspections";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { IoChevronBack, IoChevronForward, IoClose } from "react-icons/io5";

import { getMediaQueryOptions } from "../../api/media.js";
import { IconButton } from "../../components/Button.jsx";
import { Modal } from "../../components/Modal.jsx";
import { QueryContent } from "../../components/QueryContent.jsx";
import { useWorkspace } from "../../workspace/workspaceContext.js";
import { BytesImage, PhotoThumbnail } from "./PhotoImage.jsx";
import styles from "./photos.module.css";

const ARROW_STEPS = { ArrowLeft: -1, ArrowRight: 1 };

function Lightbox({ photos, index, onChange, onClose }) {
  const { timeZone } = useWorkspace().workspace;
  const photo = photos[index];
  const query = useQuery(getMediaQueryOptions(photo.fileKey, "original"));
  const title = `Photo ${index + 1} of ${photos.length}`;
  const moveBy = (step) => onChange((index + step + photos.length) % photos.length);
  return (
    <Modal
      label="Photo viewer"
      className={styles.lightbox}
      onClose={onClose}
      onKeyDown={({ key }) => key in ARROW_STEPS && moveBy(ARROW_STEPS[key])}
    >
      <div className={styles.lightboxLayout}>
        <header>
          <p aria-live="polite">
            <strong>{title}</strong> {describePhotoTime(photo, timeZone)}
          </p>
          {photos.length > 1 && (
            <>
              <IconButton label="Previous photo" icon={IoChevronBack} onClick={() => moveBy(-1)} />
              <IconButton label="Next photo" icon={IoChevronForward} onClick={() => moveBy(1)} />
            </>
          )}
          <IconButton label="Close" icon={IoClose} data-autofocus onClick={onClose} />
        </header>
        <div className={styles.stage}>
          <QueryContent query={query} skeleton={<p role="status">Loading photo…</p>}>
            {(bytes) => <BytesImage bytes={bytes} alt={title} />}
          </QueryContent>
        </div>
        <footer>SHA-256 {photo.sha256}</footer>
      </div>
    </Modal>
  );
}

/** Thumbnails with their capture times. Each opens the lightbox. */
export function PhotoGallery({ photos }) {
  const { timeZone } = useWorkspace().workspace;
  const [openIndex, setOpenIndex] = useState(null);
  return (
    <>
      <div className={styles.gallery}>
        {photos.map((photo, index) => (
          <figure key={photo.id}>
            <button type="button" aria-label={`Open photo ${index + 1}`} onClick={() => setOpenIndex(index)}>
              <PhotoThumbnail photo={photo} />
            </button>
            <figcaption>{describePhotoTime(photo, timeZone)}</figcaption>
          </figure>
        ))}
      </div>
      {photos[openIndex] && (
        <Lightbox photos={photos} index={openIndex} onChange={setOpenIndex} onClose={() => setOpenIndex(null)} />
      )}
    </>
  );
}
