import { useNavigation } from "@react-navigation/native";

import { Button } from "../Button.js";
import { Screen } from "../Screen.js";
import { EmptyState, ErrorState, LoadingState } from "../StateView.js";

/** The screen for a `useMeasurement` status other than "ready". */
export function UnavailableMeasurement({ title, status, error, onRetry }) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      {status === "loading" && <LoadingState />}
      {status === "error" && <ErrorState title="Couldn't load this measurement" error={error} onRetry={onRetry} />}
      {status === "missing" && (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title="This measurement is gone"
          message="It was deleted, or you no longer have access to it."
        >
          <Button title="Go back" variant="tinted" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
