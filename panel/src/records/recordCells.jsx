import { formatLocalDate, formatTime, getLocalDate } from "@cubemark/common/dates";
import { NO_BRANCH_LABEL } from "@cubemark/common/labels";

import { CellText } from "../components/Table.jsx";
import { useWorkspace } from "../workspace/workspaceContext.js";

export function TimeText({ instant }) {
  const { timeZone } = useWorkspace().workspace;
  return <CellText detail={formatTime(instant, timeZone)}>{formatLocalDate(getLocalDate(instant, timeZone))}</CellText>;
}

export function AuthorText({ record }) {
  return <CellText detail={record.createdByName}>{record.branchName ?? NO_BRANCH_LABEL}</CellText>;
}
