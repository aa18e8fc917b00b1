import { Link } from "react-router";

import styles from "./Button.module.css";
import { joinClassNames } from "./classNames.js";

/**
 * `variant` is "secondary", "primary", "danger", "dangerOutline" or "quiet". With `to` it renders a link.
 * While `isBusy` it ignores activation but stays enabled, so that it keeps the keyboard focus.
 */
export function Button({ variant = "secondary", icon: Icon, isSmall, isBusy, to, children, ...props }) {
  const className = joinClassNames(styles.button, styles[variant], isSmall && styles.small);
  const content = (
    <>
      {isBusy ? <span className={styles.spinner} /> : Icon && <Icon size={isSmall ? 15 : 18} aria-hidden />}
      {children}
    </>
  );
  if (to) {
    return (
      <Link className={className} to={to} {...props}>
        {content}
      </Link>
    );
  }
  const busyProps = isBusy && { "aria-disabled": true, onClick: (event) => event.preventDefault() };
  return (
    <button type="button" className={className} {...props} {...busyProps}>
      {content}
    </button>
  );
}

export function IconButton({ label, icon: Icon, className, ...props }) {
  return (
    <button
      type="button"
      className={joinClassNames(styles.iconButton, className)}
      aria-label={label}
      title={label}
      {...props}
    >
      <Icon size={20} aria-hidden />
    </button>
  );
}
