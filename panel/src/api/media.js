import { queryOptions } from "@tanstack/react-query";

import { api } from "./client.js";

/** Media needs the Authorization header, so it is fetched as bytes rather than linked. A file never changes. */
export function getMediaQueryOptions(fileKey, size) {
  return queryOptions({
    queryKey: ["media", fileKey, size],
    queryFn: () => api.downloadMedia(fileKey, size),
    staleTime: Infinity,
  });
}
