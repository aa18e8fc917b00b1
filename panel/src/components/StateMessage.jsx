import { describeError } from "@cubemark/common/api/errorMessages";
import { useQueryClient } from "@tanstack/react-query";
import { IoCloudOfflineOutline, IoRefresh, IoSearchOutline, IoWarningOutline } from "react-icons/io5";

import { IconTile } from "./Badge.jsx";
import { Button } from "./Button.jsx";
import styles from "./StateMessage.module.css";

/** An empty, error or refusal state. `children` are its actions. `titleTag` is "h1" when it is the whole page. */
export function StateMessage({ icon, tone, title, titleTag: Title = "h2", message, role, children }) {
  return (
    <div className={styles.state} role={role}>
      <IconTile icon={icon} tone={tone} size={60} />
      <Title className={styles.title}>{title}</Title>
      <p>{message}</p>
      {children && <div className={styles.actions}>{children}</div>}
    </div>
  );
}

/** One outage usually fails several parts of a page, so "Try again" repeats every failed query on it. */
export function ErrorState({ error }) {
  const queryClient = useQueryClient();
  const refetchFailedQueries = () =>
    queryClient.refetchQueries({ type: "active", predicate: ({ state }) => state.status === "error" });
  return (
    <StateMessage
      role="alert"
      tone="danger"
      icon={error.isUnreachable ? IoCloudOfflineOutline : IoWarningOutline}
      title="This didn't load"
      message={describeError(error)}
    >
      <Button icon={IoRefresh} onClick={refetchFailedQueries}>
        Try again
      </Button>
    </StateMessage>
  );
}

export function NoMatchState({ onClear }) {
  return (
    <StateMessage
      tone="neutral"
      icon={IoSearchOutline}
      title="No matches"
      message="Nothing fits these filters. Loosen one, or start again."
    >
      <Button onClick={onClear}>Show everything</Button>
    </StateMessage>
  );
}
