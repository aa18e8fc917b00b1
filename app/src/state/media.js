import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useUserSession } from "./services.js";

const STATUS_BY_QUERY_STATUS = { pending: "loading", success: "ready", error: "error" };

/** `size` is "thumbnail", "report" or "original". A download that failed offline is repeated on reconnecting. */
export function usePhotoUri(photo, size) {
  const { media } = useUserSession();
  const { data, status, refetch } = useQuery({
    queryKey: ["photoUri", photo.path ?? photo.fileKey, size],
    queryFn: () => media.getPhotoUri(photo, size),
  });
  return { uri: data ?? null, status: STATUS_BY_QUERY_STATUS[status], refetch };
}

export function useMediaActions() {
  const { media, deleteLocalFile } = useUserSession();
  return useMemo(() => {
    const { getPhotoUri, storePhotoFile, storeModelFile, readModelBytes } = media;
    return { getPhotoUri, storePhotoFile, storeModelFile, readModelBytes, deleteLocalFile };
  }, [media, deleteLocalFile]);
}
