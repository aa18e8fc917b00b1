/**
 * Returns the stand-ins' options: the browser preview's URL query, as in `/?depthSensor=none`, and
 * `globalThis.previewOptions`, which the end-to-end flows set. A phone has neither.
 */
export function getPreviewOptions() {
  const queryOptions = Object.fromEntries(new URLSearchParams(globalThis.location?.search));
  return { ...queryOptions, ...globalThis.previewOptions };
}
