import { useNavigation } from "@react-navigation/native";

import { useInspectionDrafts, useInspectionList } from "../../state/inspections.js";
import { useWorkspace } from "../../state/workspace.js";
import { Button } from "../Button.js";
import { DayGroupedList, NoMatches } from "../DayGroupedList.js";
import { EmptyState } from "../StateView.js";
import { InspectionRow } from "./InspectionRow.js";

function NoInspections({ isFiltered, onClearFilters }) {
  const navigation = useNavigation();
  const { canCreate } = useWorkspace();
  if (isFiltered) return <NoMatches onClearFilters={onClearFilters} />;
  return (
    <EmptyState
      icon="clipboard-outline"
      tone="warning"
      title="No inspections yet"
      message="Damage reports are listed here by day, ready to export as PDF."
    >
      {canCreate && (
        <Button title="New Inspection" icon="add" onPress={() => navigation.navigate("InspectionForm", {})} />
      )}
    </EmptyState>
  );
}

/** The inspections that match `filters`, after this phone's drafts. */
export function InspectionList({ filters, onClearFilters }) {
  const navigation = useNavigation();
  const list = useInspectionList(filters);
  const drafts = useInspectionDrafts(filters);

  function openInspection({ id, submittedAt }) {
    if (submittedAt) navigation.navigate("InspectionDetail", { inspectionId: id });
    else navigation.navigate("InspectionForm", { draftId: id });
  }

  return (
    <DayGroupedList
      list={list}
      timeKey="submittedAt"
      noun="report"
      drafts={drafts}
      renderRow={(inspection) => (
        <InspectionRow inspection={inspection} isInDayGroup onPress={() => openInspection(inspection)} />
      )}
      emptyState={<NoInspections isFiltered={Object.keys(filters).length > 0} onClearFilters={onClearFilters} />}
    />
  );
}
