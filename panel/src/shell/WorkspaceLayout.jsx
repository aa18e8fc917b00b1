import { canManageWorkspace } from "@cubemark/common/roles";
import { Suspense, useLayoutEffect } from "react";
import { Navigate, Outlet, useLocation, useParams } from "react-router";

import { PageSkeleton } from "../components/Skeleton.jsx";
import { NoAccessPage } from "../pages/NoAccessPage.jsx";
import { useAccount } from "../session/account.js";
import { useOpenRecord } from "../workspace/openRecord.js";
import { getPagePath } from "../workspace/paths.js";
import { chooseStartWorkspace } from "../workspace/startWorkspace.js";
import { WorkspaceProvider } from "../workspace/WorkspaceProvider.jsx";
import { CrashBoundary } from "./CrashBoundary.jsx";
import { loadComponent } from "./loadComponent.js";
import { Shell } from "./Shell.jsx";
import { Sidebar } from "./Sidebar.jsx";

const DRAWERS_BY_KIND = {
  measurement: loadComponent(() => import("../records/measurement/MeasurementDrawer.jsx"), "MeasurementDrawer"),
  inspection: loadComponent(() => import("../records/inspection/InspectionDrawer.jsx"), "InspectionDrawer"),
};

function RecordDrawer() {
  const { openRecord, closeRecord } = useOpenRecord();
  if (!openRecord) return null;
  const Drawer = DRAWERS_BY_KIND[openRecord.kind];
  return (
    <Suspense>
      <Drawer key={openRecord.id} id={openRecord.id} onClose={closeRecord} />
    </Suspense>
  );
}

export function StartRedirect() {
  const { workspaces } = useAccount();
  return <Navigate to={getPagePath(chooseStartWorkspace(workspaces).id, "branches")} replace />;
}

export function WorkspaceLayout() {
  const { workspaceId } = useParams();
  const { pathname } = useLocation();
  const workspace = useAccount().workspaces.find(({ id }) => id === workspaceId);

  useLayoutEffect(() => {
    window.scrollTo(0, 0);
  }, [pathname]);

  if (!canManageWorkspace(workspace?.role)) return <NoAccessPage workspace={workspace} />;
  return (
    <Shell sidebar={<Sidebar workspace={workspace} />}>
      <CrashBoundary>
        <WorkspaceProvider key={workspace.id} workspace={workspace}>
          <Suspense fallback={<PageSkeleton />}>
            <Outlet />
          </Suspense>
          <RecordDrawer />
        </WorkspaceProvider>
      </CrashBoundary>
    </Shell>
  );
}
