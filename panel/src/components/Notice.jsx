import { describeError } from "@cubemark/common/api/errorMessages";
import { IoAlertCircle, IoInformationCircle } from "react-icons/io5";

import { getToneStyle } from "../styles/designTokens.js";
import styles from "./Notice.module.css";

export function Notice({ tone = "primary", children }) {
  const Icon = tone === "danger" || tone === "warning" ? IoAlertCircle : IoInformationCircle;
  return (
    <div className={styles.notice} style={getToneStyle(tone)} role={tone === "danger" ? "alert" : "status"}>
      <Icon size={18} aria-hidden />
      <div>{children}</div>
    </div>
  );
}

/** Renders nothing without an `error`. */
export function ErrorNotice({ error }) {
  return error ? <Notice tone="danger">{describeError(error)}</Notice> : null;
}
