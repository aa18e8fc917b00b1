import { formatBarcode } from "@cubemark/common/barcodes";
import { MODE_LABELS, SOURCE_LABELS } from "@cubemark/common/labels";
import { getMeasurementTitle } from "@cubemark/common/measurements";
import { formatDimensions, formatWeight } from "@cubemark/common/units";

import { CellText, CheckboxLabel, LinkRow, SortHeader, Table } from "../../components/Table.jsx";
import { MeasurementBadges, ModeTile } from "../../records/MeasurementBadges.jsx";
import { AuthorText, TimeText } from "../../records/recordCells.jsx";
import { RecordLink } from "../../records/RecordLink.jsx";
import { useWorkspace } from "../../workspace/workspaceContext.js";
import styles from "./MeasurementTable.module.css";

/** Says which weight is charged. Without the Actual and Dim columns, it gives the actual weight that dim exceeds. */
function ChargeBasis({ measurement: { actualWeightKg, dimWeightKg, chargeableWeightKg } }) {
  const { units } = useWorkspace();
  if (chargeableWeightKg > dimWeightKg) return "by weight";
  if (actualWeightKg === null) return "by volume";
  return (
    <>
      <span data-from="wide">by volume</span>
      <span data-until="wide" className={styles.wrappedFigure}>
        actual {formatWeight(actualWeightKg, units)}
      </span>
    </>
  );
}

function MeasurementRow({ measurement, isSelected, onSelect }) {
  const { units } = useWorkspace();
  const { id, reference, barcode, mode, source, actualWeightKg, dimWeightKg, chargeableWeightKg } = measurement;
  const title = getMeasurementTitle(measurement);
  const barcodeText = reference && barcode && formatBarcode(barcode);
  return (
    <LinkRow isHighlighted={isSelected}>
      <td>
        <CheckboxLabel label={`Select ${title}`} checked={isSelected} onChange={() => onSelect([id], !isSelected)} />
      </td>
      <th scope="row">
        <div className={styles.identity}>
          <CellText
            leading={<ModeTile mode={mode} />}
            detail={barcodeText && <span title={barcodeText}>{barcodeText}</span>}
          >
            <RecordLink kind="measurement" id={id}>
              {title}
            </RecordLink>
          </CellText>
          <MeasurementBadges measurement={measurement} />
        </div>
      </th>
      <td>
        <TimeText instant={measurement.capturedAt} />
      </td>
      <td>
        <AuthorText record={measurement} />
      </td>
      <td data-from="medium">
        <CellText detail={`${MODE_LABELS[mode]} · ${SOURCE_LABELS[source]}`}>
          <span className={styles.wrappedFigure}>{formatDimensions(measurement, units)}</span>
        </CellText>
      </td>
      <td data-from="wide" data-numeric className={styles.secondaryWeight}>
        {actualWeightKg === null ? "–" : formatWeight(actualWeightKg, units)}
      </td>
      <td data-from="wide" data-numeric className={styles.secondaryWeight}>
        {formatWeight(dimWeightKg, units)}
      </td>
      <td data-numeric>
        <CellText detail={<ChargeBasis measurement={measurement} />}>
          <strong>{formatWeight(chargeableWeightKg, units)}</strong>
        </CellText>
      </td>
    </LinkRow>
  );
}

/** `onSelect(ids, isSelected)` changes the selection, and `onSort({sort, order})` the sorting. */
export function MeasurementTable({ measurements, isStale, selectedIds, onSelect, sorting, onSort }) {
  const selectedIdSet = new Set(selectedIds);
  const isAllSelected = selectedIds.length === measurements.length;
  const getSortProps = (sort) => ({
    order: sorting.sort === sort ? sorting.order : null,
    onSort: (order) => onSort({ sort, order }),
  });
  return (
    <Table label="Measurements" isStale={isStale}>
      <thead>
        <tr>
          <th scope="col" style={{ width: 42 }}>
            <CheckboxLabel
              label="Select all shown"
              checked={isAllSelected}
              isIndeterminate={selectedIds.length > 0 && !isAllSelected}
              onChange={() =>
                onSelect(
                  measurements.map(({ id }) => id),
                  !isAllSelected,
                )
              }
            />
          </th>
          <th scope="col">Measurement</th>
          <SortHeader label="Captured" className={styles.timeColumn} {...getSortProps("capturedAt")} />
          <th scope="col" className={styles.branchColumn}>
            Branch
          </th>
          <th scope="col" data-from="medium" className={styles.dimensionsColumn}>
            Dimensions
          </th>
          <th scope="col" data-from="wide" data-numeric className={styles.weightColumn}>
            Actual
          </th>
          <th scope="col" data-from="wide" data-numeric className={styles.weightColumn}>
            Dim
          </th>
          <SortHeader label="Chargeable" data-numeric style={{ width: 132 }} {...getSortProps("chargeableWeightKg")} />
        </tr>
      </thead>
      <tbody>
        {measurements.map((measurement) => (
          <MeasurementRow
            key={measurement.id}
            measurement={measurement}
            isSelected={selectedIdSet.has(measurement.id)}
            onSelect={onSelect}
          />
        ))}
      </tbody>
    </Table>
  );
}
