import { Screen } from "../Screen.js";
import { ErrorState, LoadingState, MissingState } from "../StateView.js";

/** The screen for a `useMeasurement` status other than "ready". */
export function UnavailableMeasurement({ title, status, error, onRetry }) {
  return (
    <Screen title={title}>
      {status === "loading" && <LoadingState label="Loading the measurement" />}
      {status === "error" && <ErrorState title="Couldn't load the measurement" error={error} onRetry={onRetry} />}
      {status === "missing" && (
        <MissingState
          icon="cube-outline"
          title="Measurement not found"
          message="It was deleted, or you no longer have access to it."
        />
      )}
    </Screen>
  );
}
