import { openLiveConnection } from "@cubemark/common/api/liveConnection";
import { useEffect, useEffectEvent, useState } from "react";

import { API_URL } from "../api/client.js";
import { useRefreshAccount } from "../session/account.js";
import { useSession } from "../session/sessionStore.js";
import { LiveContext } from "./liveContext.js";

export function LiveProvider({ workspaceId, children }) {
  const { token } = useSession();
  const [signal, setSignal] = useState({ sequence: 0, status: "connecting" });
  const refreshAccount = useEffectEvent(useRefreshAccount());

  useEffect(
    () =>
      openLiveConnection({
        baseUrl: API_URL,
        token,
        workspaceId,
        onSequence: (sequence) => setSignal({ sequence, status: "live" }),
        onDisconnect: () => setSignal((current) => ({ ...current, status: "reconnecting" })),
        onAccessChange: () => refreshAccount(),
      }),
    [token, workspaceId],
  );

  return <LiveContext value={signal}>{children}</LiveContext>;
}
