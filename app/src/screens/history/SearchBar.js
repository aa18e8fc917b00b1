import { formatBarcode, restoreGroupSeparators } from "@cubemark/common/barcodes";
import { LIMITS } from "@cubemark/common/limits";
import { useState } from "react";
import { Keyboard, StyleSheet, TextInput, View } from "react-native";

import { BarcodeScannerModal } from "../../components/barcode/BarcodeScannerModal.js";
import { IconButton } from "../../components/Button.js";
import { Icon } from "../../components/Icon.js";
import { colors, radii, scaleSize, shadows, sizes, spacing, tones } from "../../theme/index.js";

export function SearchBar({ text, placeholder, filterCount, onChangeText, onFilterPress }) {
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const hasFilters = filterCount > 0;

  function openScanner() {
    Keyboard.dismiss();
    setIsScannerOpen(true);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Icon name="search" size={18} color={colors.mutedText} />
        <TextInput
          role="searchbox"
          aria-label="Search"
          placeholder={placeholder}
          placeholderTextColor={colors.placeholderText}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxFontSizeMultiplier={2}
          maxLength={LIMITS.barcodeLength}
          value={formatBarcode(text)}
          onChangeText={(typedText) => onChangeText(restoreGroupSeparators(typedText))}
          style={styles.input}
        />
        {text !== "" && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color={tones.neutral.bright}
            onPress={() => onChangeText("")}
          />
        )}
        <IconButton icon="barcode-outline" label="Scan to search" onPress={openScanner} />
      </View>
      <IconButton
        icon="options-outline"
        label={hasFilters ? `Filters, ${filterCount} on` : "Filters"}
        color={hasFilters ? colors.inverseText : undefined}
        style={[styles.filterButton, hasFilters && styles.activeFilterButton]}
        onPress={onFilterPress}
      />
      <BarcodeScannerModal
        isVisible={isScannerOpen}
        onScan={({ barcode }) => onChangeText(barcode)}
        onClose={() => setIsScannerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  field: {
    flex: 1,
    minWidth: 0,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: 0,
    paddingLeft: spacing.sm,
    paddingRight: 0,
    fontSize: scaleSize(16),
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  filterButton: { borderRadius: radii.input, backgroundColor: colors.surface, boxShadow: shadows.card },
  activeFilterButton: { backgroundColor: tones.primary.solid },
});
