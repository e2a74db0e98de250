// The reads behind the project, checklist and deliverable screens.
import { listRecords, readRecord } from "@/sync/records";
import type { Connection } from "@/sync/types";
import type { ChecklistSummary } from "@/utils/checklists";
import type { DeliverableSummary } from "@/utils/deliverables";
import type { ProjectDetails, ProjectSummary } from "@/utils/projects";

const PROJECT_SUMMARIES_SQL = `
  WITH ticks AS (
    SELECT data ->> 'projectId' AS project_id, sum(item_count) AS total, sum(done_count) AS done
    FROM checklist JOIN checklist_totals ON checklist_id = id GROUP BY 1
  ), handovers AS (
    SELECT data ->> 'projectId' AS project_id, count(*) AS total, sum(data ->> 'status' = 'handed_over') AS done
    FROM deliverable GROUP BY 1
  )
  SELECT project.data, client.data ->> 'name' AS clientName,
         coalesce(ticks.total, 0) AS itemCount, coalesce(ticks.done, 0) AS doneCount,
         coalesce(handovers.total, 0) AS deliverableCount, coalesce(handovers.done, 0) AS handedOverCount
  FROM project
  LEFT JOIN client ON client.id = project.data ->> 'clientId'
  LEFT JOIN ticks ON ticks.project_id = project.id
  LEFT JOIN handovers ON handovers.project_id = project.id`;

const CHECKLIST_SUMMARIES_SQL = `
  SELECT checklist.data, coalesce(item_count, 0) AS itemCount, coalesce(done_count, 0) AS doneCount,
         callSheet.data ->> '$.event.date' AS eventDate
  FROM checklist
  LEFT JOIN checklist_totals ON checklist_id = checklist.id
  LEFT JOIN callSheet ON callSheet.id = checklist.data ->> 'eventId'`;

/** Runs `sql`, and merges each row's other columns into the record in its `data` column. */
async function selectSummaries<Summary>(
  connection: Connection,
  sql: string,
  params: string[] = [],
): Promise<Summary[]> {
  const rows = await connection.getAllAsync<{ data: string }>(sql, params);
  return rows.map(({ data, ...columns }) => ({ ...JSON.parse(data), ...columns }));
}

export function listProjectSummaries(connection: Connection): Promise<ProjectSummary[]> {
  return selectSummaries(connection, PROJECT_SUMMARIES_SQL);
}

/** Lists the checklists of every project, or of `projectId`: by event date, with undated ones last. */
export function listChecklistSummaries(
  connection: Connection,
  projectId?: string,
): Promise<ChecklistSummary[]> {
  const filter = projectId ? "WHERE checklist.data ->> 'projectId' = ?" : "";
  const order = "ORDER BY eventDate NULLS LAST, callSheet.data ->> '$.event.startTime', checklist.id";
  return selectSummaries(
    connection,
    `${CHECKLIST_SUMMARIES_SQL} ${filter} ${order}`,
    projectId ? [projectId] : [],
  );
}

export function listDeliverableSummaries(connection: Connection): Promise<DeliverableSummary[]> {
  return selectSummaries(
    connection,
    `SELECT deliverable.data, project.data ->> 'title' AS projectTitle
     FROM deliverable JOIN project ON project.id = deliverable.data ->> 'projectId'`,
  );
}

export async function readProjectDetails(connection: Connection, id: string): Promise<ProjectDetails | null> {
  const project = await readRecord(connection, "project", id);
  if (!project) return null;
  const { clientId } = project;
  return {
    project,
    client: clientId ? await readRecord(connection, "client", clientId) : null,
    clientEntries: clientId ? await listRecords(connection, "ledgerEntry", { where: { clientId } }) : [],
    checklists: await listChecklistSummaries(connection, id),
    deliverables: await listRecords(connection, "deliverable", { where: { projectId: id } }),
  };
}
