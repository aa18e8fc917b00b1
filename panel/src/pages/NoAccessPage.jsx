import { ROLE_LABELS } from "@cubemark/common/labels";
import { canManageWorkspace } from "@cubemark/common/roles";
import { IoLockClosedOutline } from "react-icons/io5";

import { Button } from "../components/Button.jsx";
import { useAccount, useSignOut } from "../session/account.js";
import { getPagePath } from "../workspace/paths.js";
import { AuthCard } from "./auth/AuthCard.jsx";

function describeRefusal(workspace) {
  if (!workspace) {
    return {
      title: "You can't open this workspace",
      message: "It was deleted, or you aren't a member of it. Ask one of its admins for an invite.",
    };
  }
  return {
    title: "The panel is for admins and owners",
    message:
      `Your role in ${workspace.name} is ${ROLE_LABELS[workspace.role]}. ` +
      "Use the Cubemark app for its records, or ask an admin to change your role.",
  };
}

/** `workspace` is undefined when the user is not a member of the requested one. */
export function NoAccessPage({ workspace }) {
  const { user, workspaces } = useAccount();
  const signOut = useSignOut();
  return (
    <AuthCard
      icon={IoLockClosedOutline}
      tone="warning"
      footer={`Signed in as ${user.email}`}
      {...describeRefusal(workspace)}
    >
      {workspaces
        .filter(({ role }) => canManageWorkspace(role))
        .map(({ id, name, type }) => (
          <Button key={id} to={getPagePath(id, "branches")}>
            <span>Open {type === "personal" ? "your personal workspace" : name}</span>
          </Button>
        ))}
      <Button variant="quiet" onClick={signOut}>
        Sign out
      </Button>
    </AuthCard>
  );
}
