import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { RowCard } from "../../components/Card.js";
import { InspectionRow } from "../../components/inspections/InspectionRow.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { SkeletonRows } from "../../components/StateView.js";
import { useInspectionList } from "../../state/inspections.js";

export function LinkedInspections({ measurement: { id: measurementId, hasDamage } }) {
  const navigation = useNavigation();
  const filters = useMemo(() => ({ measurementId }), [measurementId]);
  const { items, status, hasMore, isLoadingMore, loadMore, refresh } = useInspectionList(filters);
  const isEmpty = items.length === 0;
  if (isEmpty && !hasDamage) return null;

  return (
    <>
      <SectionHeader title="Inspections" />
      {isEmpty && status === "loading" && <SkeletonRows rowCount={1} />}
      {isEmpty && status !== "loading" && (
        <Banner
          icon="cloud-offline-outline"
          title="The damage report isn't on this device"
          message="Connect, then tap to try again."
          onPress={refresh}
        />
      )}
      {!isEmpty && (
        <RowCard>
          {items.map((inspection) => (
            <InspectionRow
              key={inspection.id}
              inspection={inspection}
              onPress={() => navigation.push("InspectionDetail", { inspectionId: inspection.id })}
            />
          ))}
          {hasMore && <Button title="Show earlier reports" variant="plain" isBusy={isLoadingMore} onPress={loadMore} />}
        </RowCard>
      )}
    </>
  );
}
