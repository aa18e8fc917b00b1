import { ROLE_LABELS } from "@cubemark/common/labels";
import { resolveUnits } from "@cubemark/common/units";
import { useMutation } from "@tanstack/react-query";
import { Suspense, useState } from "react";
import {
  IoBarChartOutline,
  IoBusinessOutline,
  IoChevronDown,
  IoClipboardOutline,
  IoCubeOutline,
  IoEllipsisHorizontal,
  IoKeyOutline,
  IoLogOutOutline,
  IoPeopleOutline,
  IoPersonOutline,
  IoPulseOutline,
} from "react-icons/io5";
import { NavLink, useMatch, useNavigate } from "react-router";

import { api } from "../api/client.js";
import { Avatar } from "../components/Badge.jsx";
import { MenuHeading, MenuItem, Popover } from "../components/Popover.jsx";
import { SegmentedControl } from "../components/SegmentedControl.jsx";
import { showErrorToast } from "../components/toastStore.js";
import { useAccount, useRefreshAccount, useSignOut } from "../session/account.js";
import { getPagePath } from "../workspace/paths.js";
import { loadComponent } from "./loadComponent.js";
import styles from "./Shell.module.css";

const ChangePasswordDialog = loadComponent(
  () => import("../pages/auth/ChangePasswordDialog.jsx"),
  "ChangePasswordDialog",
);

const NAVIGATION_ITEMS = [
  { page: "branches", label: "Branches", Icon: IoBarChartOutline },
  { page: "measurements", label: "Measurements", Icon: IoCubeOutline },
  { page: "inspections", label: "Inspections", Icon: IoClipboardOutline },
  { page: "activity", label: "Activity", Icon: IoPulseOutline },
  { page: "team", label: "Team", Icon: IoPeopleOutline },
];

const UNIT_SWITCHES = [
  { key: "lengthUnit", label: "Length unit", unitNames: ["cm", "in"] },
  { key: "weightUnit", label: "Weight unit", unitNames: ["kg", "lb"] },
];

function WorkspaceSwitcher({ workspace }) {
  const { workspaces } = useAccount();
  const navigate = useNavigate();
  const page = useMatch("/workspaces/:workspaceId/:page")?.params.page ?? "branches";
  return (
    <Popover
      placement="bottom-start"
      renderTrigger={(triggerProps) => (
        <button className={styles.switcher} aria-label={`Workspace: ${workspace.name}`} {...triggerProps}>
          <span className={styles.truncated}>{workspace.name}</span>
          <IoChevronDown size={16} aria-hidden />
        </button>
      )}
    >
      <MenuHeading>Your workspaces</MenuHeading>
      {workspaces.map(({ id, name, type, role }) => (
        <MenuItem
          key={id}
          label={name}
          description={type === "personal" ? "Personal workspace" : ROLE_LABELS[role]}
          icon={type === "personal" ? IoPersonOutline : IoBusinessOutline}
          isSelected={id === workspace.id}
          onClick={() => navigate(getPagePath(id, page))}
        />
      ))}
    </Popover>
  );
}

function UnitSwitch({ workspace }) {
  const units = resolveUnits(useAccount().user, workspace);
  const refreshAccount = useRefreshAccount();
  const { mutate } = useMutation({ mutationFn: api.updateAccount, onSuccess: refreshAccount, onError: showErrorToast });
  return (
    <div className={styles.units}>
      {UNIT_SWITCHES.map(({ key, label, unitNames }) => (
        <SegmentedControl
          key={key}
          label={label}
          options={unitNames.map((unit) => ({ value: unit, label: unit }))}
          value={units[key]}
          onChange={(unit) => mutate({ [key]: unit })}
        />
      ))}
    </div>
  );
}

function AccountMenu({ role }) {
  const { user } = useAccount();
  const signOut = useSignOut();
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  return (
    <>
      <Popover
        placement="top-start"
        renderTrigger={(triggerProps) => (
          <button className={styles.account} aria-label={`Account: ${user.displayName}`} {...triggerProps}>
            <Avatar name={user.displayName} />
            <span className={styles.accountName}>
              <strong className={styles.truncated}>{user.displayName}</strong>
              {ROLE_LABELS[role]}
            </span>
            <IoEllipsisHorizontal className={styles.expandedOnly} size={16} aria-hidden />
          </button>
        )}
      >
        <MenuHeading>{user.email}</MenuHeading>
        <MenuItem label="Change password" icon={IoKeyOutline} onClick={() => setIsChangingPassword(true)} />
        <MenuItem label="Sign out" icon={IoLogOutOutline} onClick={signOut} />
      </Popover>
      <Suspense>{isChangingPassword && <ChangePasswordDialog onClose={() => setIsChangingPassword(false)} />}</Suspense>
    </>
  );
}

export function Sidebar({ workspace }) {
  return (
    <>
      <WorkspaceSwitcher workspace={workspace} />
      <nav className={styles.navigation} aria-label="Pages">
        {NAVIGATION_ITEMS.map(({ page, label, Icon }) => (
          <NavLink key={page} to={getPagePath(workspace.id, page)}>
            <Icon size={20} aria-hidden />
            {label}
          </NavLink>
        ))}
      </nav>
      <UnitSwitch workspace={workspace} />
      <AccountMenu role={workspace.role} />
    </>
  );
}
