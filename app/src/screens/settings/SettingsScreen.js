import { Screen } from "../../components/Screen.js";
import { useSession } from "../../state/session.js";
import { AccountSettings } from "./AccountSettings.js";
import { UnitSettings } from "./UnitSettings.js";
import { WorkspaceSettings } from "./WorkspaceSettings.js";

export function SettingsScreen() {
  const { workspace } = useSession();
  return (
    <Screen title="Settings">
      <UnitSettings />
      {workspace && <WorkspaceSettings />}
      <AccountSettings />
    </Screen>
  );
}
