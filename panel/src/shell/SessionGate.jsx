import { useQuery } from "@tanstack/react-query";
import { Outlet } from "react-router";

import { QueryContent } from "../components/QueryContent.jsx";
import { ACCOUNT_QUERY_KEY, AccountContext, fetchAccount } from "../session/account.js";
import { useSession } from "../session/sessionStore.js";
import { loadComponent } from "./loadComponent.js";
import { ShellSkeleton } from "./Shell.jsx";
import styles from "./Shell.module.css";

const SignInPage = loadComponent(() => import("../pages/auth/SignInPage.jsx"), "SignInPage");
const ChoosePasswordPage = loadComponent(() => import("../pages/auth/ChoosePasswordPage.jsx"), "ChoosePasswordPage");

function AccountLoader({ isResettingPassword }) {
  const accountQuery = useQuery({ queryKey: ACCOUNT_QUERY_KEY, queryFn: fetchAccount });
  return (
    <div className={styles.viewport}>
      <QueryContent query={accountQuery} skeleton={<ShellSkeleton />}>
        {(account) => (
          <AccountContext value={account}>
            {isResettingPassword || !account.user.hasPassword ? <ChoosePasswordPage /> : <Outlet />}
          </AccountContext>
        )}
      </QueryContent>
    </div>
  );
}

/** Shows Sign in at the requested URL, so that a pasted link or an interrupted page opens after signing in. */
export function SessionGate() {
  const { token, isResettingPassword } = useSession();
  return token ? <AccountLoader key={token} isResettingPassword={isResettingPassword} /> : <SignInPage />;
}
