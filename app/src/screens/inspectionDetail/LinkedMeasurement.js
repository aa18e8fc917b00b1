import { listSummaryFacts } from "@cubemark/common/inspections";
import { VERIFY_WARNING } from "@cubemark/common/labels";
import { getMeasurementTitle } from "@cubemark/common/measurements";
import { useNavigation } from "@react-navigation/native";

import { Banner } from "../../components/Banner.js";
import { RowCard } from "../../components/Card.js";
import { IconTile, MODE_ICONS } from "../../components/Icon.js";
import { ListRow, ValueRow } from "../../components/ListRow.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { useUnits, useWorkspace } from "../../state/workspace.js";

const MAX_FACT_LINE_COUNT = 3;

/** The measurement as it was at submission. `measurementId` is null once the measurement itself is gone. */
export function LinkedMeasurement({ measurementId, summary }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { timeZone } = useWorkspace().workspace;
  return (
    <>
      <SectionHeader title="Linked measurement" />
      {summary.needsVerification && <Banner title={VERIFY_WARNING} />}
      <RowCard>
        <ListRow
          title={getMeasurementTitle(summary)}
          subtitle={measurementId ? "As it was at submission" : "No longer available. The report keeps this summary."}
          leading={<IconTile name={MODE_ICONS[summary.mode]} tone={measurementId ? "primary" : "neutral"} />}
          onPress={measurementId ? () => navigation.push("MeasurementDetail", { measurementId }) : undefined}
        />
        {listSummaryFacts(summary, { units, timeZone }).map(({ label, value }) => (
          <ValueRow key={label} label={label} value={value} numberOfLines={MAX_FACT_LINE_COUNT} />
        ))}
      </RowCard>
    </>
  );
}
