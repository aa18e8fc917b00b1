import { describeError } from "@cubemark/common/api/errorMessages";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";

import { Divider } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { Screen, useContentStyle } from "../../components/Screen.js";
import { EmptyState } from "../../components/StateView.js";
import { TextField } from "../../components/TextField.js";
import { useApi } from "../../state/services.js";
import { useSessionActions } from "../../state/session.js";
import { useWorkspace } from "../../state/workspace.js";
import { colors, contentColumnStyle, spacing, tones } from "../../theme/index.js";
import { showErrorToast, showSuccessToast } from "../../utils/toasts.js";
import { formatTimeZoneName, searchTimeZones } from "./timeZones.js";

export function TimeZoneScreen({ navigation }) {
  const api = useApi();
  const { workspace } = useWorkspace();
  const { refreshAccount } = useSessionActions();
  const contentStyle = useContentStyle();
  const [searchText, setSearchText] = useState("");
  const change = useMutation({
    mutationFn: (timeZone) => api.updateWorkspace(workspace.id, { timeZone }).then(() => refreshAccount()),
    onSuccess: () => showSuccessToast("Time zone saved"),
    onError: (error) => showErrorToast("Time zone not changed", describeError(error)),
  });

  function renderStatus(timeZone) {
    if (change.isPending && change.variables === timeZone.name)
      return <ActivityIndicator color={tones.primary.solid} />;
    return timeZone.isCurrent && <Icon name="checkmark-circle" size={24} color={tones.primary.solid} />;
  }

  return (
    <Screen title="Time Zone" isScrollable={false}>
      <View style={styles.search}>
        <TextField
          label="City or country"
          hint="Days in History and the web panel follow this zone."
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        data={searchTimeZones(searchText, workspace.timeZone)}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={contentStyle}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title="No matches"
            message="Try the country, or its capital."
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={formatTimeZoneName(item.name)}
            subtitle={item.description}
            trailing={renderStatus(item)}
            hasChevron={false}
            onPress={() => change.mutate(item.name, { onSuccess: () => navigation.goBack() })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { ...contentColumnStyle, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  list: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
});
