import { formatDateTime } from "@cubemark/common/dates";
import { formatReportNumber } from "@cubemark/common/labels";
import { useQuery } from "@tanstack/react-query";

import { api } from "../../api/client.js";
import { fetchAllPages } from "../../api/pagination.js";
import { Card } from "../../components/Card.jsx";
import { QueryContent } from "../../components/QueryContent.jsx";
import { ListSkeleton } from "../../components/Skeleton.jsx";
import { CellText } from "../../components/Table.jsx";
import { getWorkspaceQueryKey, useWorkspace } from "../../workspace/workspaceContext.js";
import { DamageBadges } from "../DamageBadges.jsx";
import { PhotoThumbnail } from "../photos/PhotoImage.jsx";
import { RecordLink } from "../RecordLink.jsx";
import styles from "./measurement.module.css";

export function LinkedInspections({ measurementId }) {
  const { workspace } = useWorkspace();
  const query = useQuery({
    queryKey: getWorkspaceQueryKey(workspace.id, "linkedInspections", measurementId),
    queryFn: () => fetchAllPages((page) => api.listInspections({ workspaceId: workspace.id, measurementId, ...page })),
  });
  return (
    <Card title="Damage reports">
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {(inspections) => (
          <ul className={styles.inspections}>
            {inspections.map(({ id, items, submittedAt }) => (
              <li key={id}>
                <CellText
                  leading={<PhotoThumbnail photo={items[0].photos[0]} size={44} />}
                  detail={formatDateTime(submittedAt, workspace.timeZone)}
                >
                  <RecordLink kind="inspection" id={id}>
                    {formatReportNumber(id)}
                  </RecordLink>
                </CellText>
                <DamageBadges items={items} />
              </li>
            ))}
          </ul>
        )}
      </QueryContent>
    </Card>
  );
}
