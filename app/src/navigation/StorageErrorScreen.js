import { describeError } from "@cubemark/common/api/errorMessages";

import { Button } from "../components/Button.js";
import { FailureScreen } from "../components/FailureScreen.js";
import { useSessionActions } from "../state/session.js";

/** Shown when the saved session cannot be restored. A new sign-in replaces a corrupt login, and keeps the queue. */
export function StorageErrorScreen({ error }) {
  const { retryLoad, signOut } = useSessionActions();
  if (error.code === "storage_version") {
    return <FailureScreen title="Cubemark needs an update" message={describeError(error)} onRetry={retryLoad} />;
  }
  return (
    <FailureScreen
      title="Couldn't read this device's storage"
      message="Nothing was deleted. Free up some space and try again. If that doesn't help, sign in again."
      onRetry={retryLoad}
    >
      <Button title="Sign in again" variant="plain" onPress={signOut} />
    </FailureScreen>
  );
}
