import { formatBarcode } from "@cubemark/common/barcodes";
import { useState } from "react";

import { BarcodeScannerModal } from "../../components/barcode/BarcodeScannerModal.js";
import { Button } from "../../components/Button.js";
import { RowCard } from "../../components/Card.js";
import { FieldButton } from "../../components/FieldButton.js";
import { MeasurementRow } from "../../components/measurements/MeasurementRow.js";
import { Sheet } from "../../components/Sheet.js";
import { EmptyState, ErrorState, SkeletonRows } from "../../components/StateView.js";
import { TextField } from "../../components/TextField.js";
import { useMeasurementList } from "../../state/measurements.js";

function NoResults({ isSearching, isLocalOnly }) {
  if (!isSearching) {
    const message = "You can submit the inspection without one.";
    return <EmptyState icon="cube-outline" title="No measurements yet" message={message} />;
  }
  const message = isLocalOnly ? "Only this device's records were searched." : "Check the reference or barcode.";
  return <EmptyState icon="search-outline" tone="neutral" title="No matches" message={message} />;
}

function Results({ filters, onSelect }) {
  const { items, status, error, isLocalOnly, hasMore, isLoadingMore, loadMore, refresh } = useMeasurementList(filters);
  if (status === "loading") return <SkeletonRows />;
  if (status === "error") return <ErrorState title="Couldn't load measurements" error={error} onRetry={refresh} />;
  if (items.length === 0) {
    return <NoResults isSearching={Boolean(filters.search || filters.barcode)} isLocalOnly={isLocalOnly} />;
  }
  return (
    <>
      <RowCard>
        {items.map((measurement) => (
          <MeasurementRow key={measurement.id} measurement={measurement} onPress={() => onSelect(measurement)} />
        ))}
      </RowCard>
      {hasMore && <Button title="Show more" variant="plain" isBusy={isLoadingMore} onPress={loadMore} />}
    </>
  );
}

/** Lists the newest measurements, narrowed by typed text or a scanned barcode. */
export function MeasurementPickerSheet({ onSelect, onClose }) {
  const [query, setQuery] = useState({ text: "", filters: {} });
  const [isScanning, setIsScanning] = useState(false);
  return (
    <Sheet isVisible title="Link a measurement" onClose={onClose}>
      <TextField
        label="Search measurements"
        placeholder="Reference, barcode or notes"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query.text}
        onChangeText={(text) => setQuery({ text, filters: { search: text.trim() } })}
        accessory={<FieldButton icon="barcode-outline" label="Scan to search" onPress={() => setIsScanning(true)} />}
      />
      <Results filters={query.filters} onSelect={onSelect} />
      <BarcodeScannerModal
        isVisible={isScanning}
        onScan={({ barcode }) => setQuery({ text: formatBarcode(barcode), filters: { barcode } })}
        onClose={() => setIsScanning(false)}
      />
    </Sheet>
  );
}
