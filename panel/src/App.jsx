import { QueryClientProvider } from "@tanstack/react-query";
import { Suspense } from "react";
import { BrowserRouter, Navigate, Route, Routes } from "react-router";

import { queryClient } from "./api/queryClient.js";
import { Toaster } from "./components/Toaster.jsx";
import { NotFoundPage } from "./pages/NotFoundPage.jsx";
import { CrashBoundary } from "./shell/CrashBoundary.jsx";
import { loadComponent } from "./shell/loadComponent.js";
import { SessionGate } from "./shell/SessionGate.jsx";
import { StartRedirect, WorkspaceLayout } from "./shell/WorkspaceLayout.jsx";

const ActivityPage = loadComponent(() => import("./pages/activity/ActivityPage.jsx"), "ActivityPage");
const BranchesPage = loadComponent(() => import("./pages/branches/BranchesPage.jsx"), "BranchesPage");
const InspectionsPage = loadComponent(() => import("./pages/inspections/InspectionsPage.jsx"), "InspectionsPage");
const InvitePage = loadComponent(() => import("./pages/auth/InvitePage.jsx"), "InvitePage");
const MagicLinkPage = loadComponent(() => import("./pages/auth/MagicLinkPage.jsx"), "MagicLinkPage");
const MeasurementsPage = loadComponent(() => import("./pages/measurements/MeasurementsPage.jsx"), "MeasurementsPage");
const TeamPage = loadComponent(() => import("./pages/team/TeamPage.jsx"), "TeamPage");

function PanelRoutes() {
  return (
    <Routes>
      <Route path="magic" element={<MagicLinkPage />} />
      <Route path="invite" element={<InvitePage />} />
      <Route element={<SessionGate />}>
        <Route index element={<StartRedirect />} />
        <Route path="workspaces/:workspaceId" element={<WorkspaceLayout />}>
          <Route index element={<Navigate to="branches" replace />} />
          <Route path="branches" element={<BranchesPage />} />
          <Route path="measurements" element={<MeasurementsPage />} />
          <Route path="inspections" element={<InspectionsPage />} />
          <Route path="activity" element={<ActivityPage />} />
          <Route path="team" element={<TeamPage />} />
        </Route>
      </Route>
      <Route path="*" element={<NotFoundPage />} />
    </Routes>
  );
}

export function App() {
  return (
    <QueryClientProvider client={queryClient}>
      {/* Filter controls are controlled by the URL, so its updates must not be deferred by a transition. */}
      <BrowserRouter basename={import.meta.env.BASE_URL} useTransitions={false}>
        <CrashBoundary>
          <Suspense>
            <PanelRoutes />
          </Suspense>
        </CrashBoundary>
        <Toaster />
      </BrowserRouter>
    </QueryClientProvider>
  );
}
