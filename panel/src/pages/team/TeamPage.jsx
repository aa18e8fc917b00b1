import { formatCount } from "@cubemark/common/numbers";
import { useState } from "react";
import { IoPersonAddOutline } from "react-icons/io5";
import { Link } from "react-router";

import { Button } from "../../components/Button.jsx";
import { Notice } from "../../components/Notice.jsx";
import { Page } from "../../components/Page.jsx";
import { createKeyPredicate } from "../../filters/filterSchema.js";
import { useFilters } from "../../filters/useFilters.js";
import { getPagePath } from "../../workspace/paths.js";
import { useWorkspace } from "../../workspace/workspaceContext.js";
import { BranchesCard } from "./BranchesCard.jsx";
import { InviteDialog } from "./InviteDialog.jsx";
import { InvitesCard } from "./InvitesCard.jsx";
import { MembersCard } from "./MembersCard.jsx";
import styles from "./team.module.css";
import { WorkspaceExitCard } from "./WorkspaceExitCard.jsx";
import { WorkspaceSettingsCard } from "./WorkspaceSettingsCard.jsx";

const TAB_LABELS = { members: "Members", branches: "Branches", settings: "Settings" };
const FILTER_SCHEMA = { tab: createKeyPredicate(TAB_LABELS) };

function TabContent({ tab, isCompany }) {
  if (tab === "branches") return <BranchesCard />;
  if (tab === "settings") {
    return (
      <div className={styles.settings}>
        <WorkspaceSettingsCard />
        {isCompany && <WorkspaceExitCard />}
      </div>
    );
  }
  return (
    <>
      <MembersCard />
      {isCompany ? (
        <InvitesCard />
      ) : (
        <Notice>
          A personal workspace is yours alone. To work with others, create a company workspace in the app.
        </Notice>
      )}
    </>
  );
}

export function TeamPage() {
  const { workspace, members } = useWorkspace();
  const { tab = "members" } = useFilters(FILTER_SCHEMA).filters;
  const [isInviting, setIsInviting] = useState(false);
  const isCompany = workspace.type === "company";
  const inviteButton = isCompany && (
    <Button variant="primary" icon={IoPersonAddOutline} onClick={() => setIsInviting(true)}>
      Invite member
    </Button>
  );
  return (
    <Page title="Team" subtitle={`${workspace.name} · ${formatCount(members.length, "member")}`} actions={inviteButton}>
      <nav className={styles.tabs} aria-label="Team sections">
        {Object.entries(TAB_LABELS).map(([name, label]) => (
          <Link
            key={name}
            to={getPagePath(workspace.id, "team", { tab: name })}
            aria-current={name === tab || undefined}
          >
            {label}
          </Link>
        ))}
      </nav>
      <TabContent tab={tab} isCompany={isCompany} />
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
    </Page>
  );
}
