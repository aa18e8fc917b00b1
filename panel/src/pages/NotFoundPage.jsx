import { IoCompassOutline } from "react-icons/io5";

import { Button } from "../components/Button.jsx";
import { AuthCard } from "./auth/AuthCard.jsx";

export function NotFoundPage() {
  return (
    <AuthCard
      icon={IoCompassOutline}
      tone="neutral"
      title="Page not found"
      message="The address may be mistyped, or part of the link may be missing."
    >
      <Button variant="primary" to="/">
        Go to the panel
      </Button>
    </AuthCard>
  );
}
