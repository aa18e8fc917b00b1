import { ListSkeleton } from "./Skeleton.jsx";
import { ErrorState } from "./StateMessage.jsx";

/** Renders `children(query.data)`, or the loading, error or empty state. A failed refresh keeps the loaded data. */
export function QueryContent({ query, skeleton = <ListSkeleton />, emptyState, children }) {
  if (query.data === undefined) return query.isError ? <ErrorState error={query.error} /> : skeleton;
  if (emptyState && query.data.length === 0) return emptyState;
  return children(query.data);
}
