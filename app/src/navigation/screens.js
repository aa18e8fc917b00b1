import { TimeZoneScreen } from "../screens/settings/TimeZoneScreen.js";
import { MemberScreen } from "../screens/team/MemberScreen.js";
import { TeamScreen } from "../screens/team/TeamScreen.js";

/** The routes inside a workspace, by name. The first one opens when a workspace is selected. */
export const WORKSPACE_SCREENS = { Team: TeamScreen, Member: MemberScreen, TimeZone: TimeZoneScreen };
