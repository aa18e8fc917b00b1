.thumbnail {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  aspect-ratio: 4 / 3;
  overflow: hidden;
  border-radius: var(--radius-input);
  background: var(--color-page);
  color: var(--color-muted-text);
}

.thumbnail img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.gallery {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 12px;
}

.gallery button {
  display: block;
  width: 100%;
  border-radius: var(--radius-input);
  cursor: zoom-in;
}

.gallery button:hover {
  filter: brightness(0.92);
}

.gallery figcaption {
  margin-top: 6px;
  color: var(--color-muted-text);
  font-size: 12px;
  line-height: 1.35;
}

.lightbox {
  --icon-button-color: var(--color-inverse-text);

  width: 100vw;
  max-width: none;
  height: 100dvh;
  max-height: none;
  margin: 0;
  border-radius: 0;
  background: var(--color-ink);
  color: var(--color-inverse-muted-text);
}

.lightboxLayout {
  display: grid;
  grid-template-rows: auto minmax(0, 1fr) auto;
  gap: 12px;
  height: 100%;
  padding: 16px 24px;
}

.lightbox header {
  display: flex;
  align-items: center;
  gap: 4px;
}

.lightbox header p {
  flex: 1;
}

.lightbox strong {
  margin-right: 8px;
  color: var(--color-inverse-text);
}

.lightbox :focus-visible {
  outline-color: var(--color-inverse-text);
}

.lightbox footer {
  font-size: 12px;
  text-align: center;
  overflow-wrap: anywhere;
}

.stage {
  display: flex;
  align-items: center;
  justify-content: center;
}

.stage img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.stage > [role="alert"] {
  flex: none;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  color: var(--color-text);
}
