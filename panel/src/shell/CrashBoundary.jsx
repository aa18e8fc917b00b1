import { ErrorBoundary } from "react-error-boundary";
import { IoBandageOutline, IoRefresh } from "react-icons/io5";
import { useLocation } from "react-router";

import { Button } from "../components/Button.jsx";
import { StateMessage } from "../components/StateMessage.jsx";

// Reloading also recovers from a code chunk that a newer release has replaced.
function CrashMessage() {
  return (
    <StateMessage
      role="alert"
      tone="danger"
      icon={IoBandageOutline}
      title="This page ran into a problem"
      titleTag="h1"
      message="Your records are safe. Reload the page to carry on."
    >
      <Button variant="primary" icon={IoRefresh} onClick={() => window.location.reload()}>
        Reload
      </Button>
    </StateMessage>
  );
}

/** Catches rendering errors below it, and recovers on the next navigation. */
export function CrashBoundary({ children }) {
  const { key } = useLocation();
  return (
    <ErrorBoundary FallbackComponent={CrashMessage} resetKeys={[key]}>
      {children}
    </ErrorBoundary>
  );
}
