import { formatCount } from "@cubemark/common/numbers";
import { useNavigation } from "@react-navigation/native";

import { useDrafts } from "../../state/drafts.js";
import { useWorkspace } from "../../state/workspace.js";
import { Banner } from "../Banner.js";

/** Offers the newest inspection draft. Renders nothing without one. */
export function InspectionDraftNotice() {
  const navigation = useNavigation();
  const { canCreate } = useWorkspace();
  const [draft, ...olderDrafts] = useDrafts("inspection");
  if (!draft || !canCreate) return null;

  const olderText = olderDrafts.length > 0 && `${formatCount(olderDrafts.length, "more draft")} in History`;
  return (
    <Banner
      tone="primary"
      icon="create-outline"
      title="Resume inspection draft"
      message={[draft.shipmentRef.trim() || "No reference yet", olderText].filter(Boolean).join(" · ")}
      onPress={() => navigation.navigate("InspectionForm", { draftId: draft.id })}
    />
  );
}
