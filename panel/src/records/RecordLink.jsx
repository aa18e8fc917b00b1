import { Link } from "react-router";

import { useOpenRecord } from "../workspace/openRecord.js";

/** Opens the record of `kind` ("measurement" or "inspection") in a drawer over the current page. */
export function RecordLink({ kind, id, ...props }) {
  return <Link to={useOpenRecord().getRecordLink(kind, id)} {...props} />;
}
