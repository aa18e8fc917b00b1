import { EditReview } from "./EditReview.js";
import { NewReview } from "./NewReview.js";

/** Reviews the capture in the draft `draftId`, or edits the saved measurement `measurementId`. */
export function ReviewScreen({ route }) {
  const { draftId, measurementId } = route.params;
  return measurementId ? (
    <EditReview key={measurementId} measurementId={measurementId} />
  ) : (
    <NewReview key={draftId} draftId={draftId} />
  );
}
