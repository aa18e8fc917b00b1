import { DIMENSION_LABELS } from "@cubemark/common/labels";
import { DIMENSION_KEYS, getSensorDimensions } from "@cubemark/common/measurements";
import { DIMENSION_TONES } from "@cubemark/common/tokens";
import { formatAmount, formatLength, formatWeight } from "@cubemark/common/units";

import { Card } from "../../components/Card.jsx";
import { getToneStyle } from "../../styles/designTokens.js";
import { useWorkspace } from "../../workspace/workspaceContext.js";
import styles from "./measurement.module.css";

function Dimension({ name, valueCm, sensorCm }) {
  const { units } = useWorkspace();
  const isEdited = sensorCm !== undefined && sensorCm !== valueCm;
  return (
    <div style={getToneStyle(DIMENSION_TONES[name])}>
      <dt>{DIMENSION_LABELS[name]}</dt>
      <dd>
        <strong>{formatAmount(valueCm, units.lengthUnit)}</strong> {units.lengthUnit}
        {isEdited && (
          <small>
            Sensor {formatLength(sensorCm, units)} ({valueCm > sensorCm ? "+" : "−"}
            {formatAmount(Math.abs(valueCm - sensorCm), units.lengthUnit)})
          </small>
        )}
      </dd>
    </div>
  );
}

/** The weights of `values`, a measurement or a preview of one. */
export function WeightFigures({ values: { actualWeightKg, dimWeightKg, chargeableWeightKg } }) {
  const { units } = useWorkspace();
  return (
    <dl className={styles.weights}>
      <div>
        <dt>Actual weight</dt>
        <dd>{actualWeightKg === null ? "Not weighed" : formatWeight(actualWeightKg, units)}</dd>
      </div>
      <div>
        <dt>Dim weight</dt>
        <dd>{formatWeight(dimWeightKg, units)}</dd>
      </div>
      <div>
        <dt>Chargeable</dt>
        <dd>{formatWeight(chargeableWeightKg, units)}</dd>
      </div>
    </dl>
  );
}

/** The three sides, each beside the sensor's value where it was edited, and the weights. */
export function MeasurementFigures({ measurement }) {
  const sensorDimensions = getSensorDimensions(measurement);
  return (
    <Card className={styles.figures}>
      <dl className={styles.dimensions}>
        {DIMENSION_KEYS.map((name) => (
          <Dimension key={name} name={name} valueCm={measurement[name]} sensorCm={sensorDimensions?.[name]} />
        ))}
      </dl>
      <WeightFigures values={measurement} />
    </Card>
  );
}
