import { ErrorState, LoadingState, MissingState } from "../StateView.js";

/** Stands in for a report while the `status` of `useInspection` is "loading", "missing" or "error". */
export function ReportUnavailableState({ status, onRetry }) {
  if (status === "loading") return <LoadingState label="Loading the report" />;
  if (status === "missing") {
    const message = "It was discarded before it reached the server, or you no longer have access to it.";
    return <MissingState icon="clipboard-outline" title="Report not found" message={message} />;
  }
  const message = "It isn't on this device. Check your connection and try again.";
  return <ErrorState title="Couldn't load the report" message={message} onRetry={onRetry} />;
}
