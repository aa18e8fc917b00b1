import { create } from "zustand";

import { useSession } from "./session.js";

// "requested" follows "Forgot password"; "dismissed" follows a saved or skipped password. Neither is persisted.
const usePasswordPromptStore = create(() => ({ prompt: "none" }));

/** @param {"none" | "requested" | "dismissed"} prompt */
export function setPasswordPrompt(prompt) {
  usePasswordPromptStore.setState({ prompt });
}

/** True when the signed-in user asked to reset their password, or has none. */
export function useIsPasswordPromptDue() {
  const { user } = useSession();
  const prompt = usePasswordPromptStore((state) => state.prompt);
  return prompt === "requested" || (prompt === "none" && user?.hasPassword === false);
}
