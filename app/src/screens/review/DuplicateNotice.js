import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";

import { Banner } from "../../components/Banner.js";
import { describeMeasurement } from "../../components/measurements/measurementTexts.js";
import { useBarcodeMatch } from "../../state/measurements.js";
import { useWorkspace } from "../../state/workspace.js";

/** Links to another measurement that has the form's barcode. Renders nothing without one. */
export function DuplicateNotice({ control, measurementId, units }) {
  const navigation = useNavigation();
  const { timeZone } = useWorkspace().workspace;
  const match = useBarcodeMatch(useWatch({ control, name: "barcode" }), measurementId);
  if (!match) return null;
  return (
    <Banner
      icon="copy-outline"
      title="Barcode already measured"
      message={describeMeasurement(match, units, timeZone)}
      onPress={() => navigation.push("MeasurementDetail", { measurementId: match.id })}
    />
  );
}
