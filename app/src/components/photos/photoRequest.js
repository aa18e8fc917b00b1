// Android can kill the app while the system camera or picker is open. The open request is therefore stored, so that
// the next start can reopen the form and hand the picture to the field that asked for it.
import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo } from "react";

import { useDeviceAdapters } from "../../state/services.js";
import { useWorkspace } from "../../state/workspace.js";

/** @typedef {{recoveryKey: string, source: "camera"|"gallery", requestedAt: string, route: object}} PhotoRequest */

const MAX_REQUEST_AGE_MS = 60 * 60 * 1000;

export function usePhotoRequestStore() {
  const { keyValueStore } = useDeviceAdapters();
  const { userId, workspace } = useWorkspace();
  const key = `photoRequest:${userId}:${workspace.id}`;
  return useMemo(
    () => ({
      /** @returns {Promise<PhotoRequest|null>} */
      async readRequest() {
        const request = JSON.parse(await keyValueStore.getItem(key));
        return request && Date.now() - Date.parse(request.requestedAt) < MAX_REQUEST_AGE_MS ? request : null;
      },
      writeRequest: (request) => keyValueStore.setItem(key, JSON.stringify(request)),
      deleteRequest: () => keyValueStore.removeItem(key),
    }),
    [keyValueStore, key],
  );
}

/** Reopens the form whose photo request was interrupted. The workspace's first screen calls this. */
export function useInterruptedFormRestore() {
  const navigation = useNavigation();
  const { readRequest } = usePhotoRequestStore();
  useEffect(() => {
    readRequest().then(
      (request) => request && navigation.navigate(request.route.name, request.route.params),
      (error) => console.warn("Reading the photo request failed.", error),
    );
  }, [navigation, readRequest]);
}
