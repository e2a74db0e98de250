import type { ReactNode } from "react";

import { hasErrorCode } from "@/api/errors";
import { Body } from "@/components/layout/Body";
import { NotFoundState } from "@/components/states/EmptyState";
import { ErrorState } from "@/components/states/ErrorState";
import { DetailSkeleton } from "@/components/states/Skeleton";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { useDownloadProgress } from "@/sync/hooks";

interface QueryViewProps<Data> {
  /** `data` is undefined while it loads, and null for a record that does not exist. */
  query: { data: Data | null | undefined; error: unknown; refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Until the first download is complete, a record that the cache lacks may still arrive. */
function MissingRecord(): ReactNode {
  if (useDownloadProgress() === null) return <NotFoundState />;
  return (
    <Body>
      <SyncNotice />
    </Body>
  );
}

/** Renders a query's data, or else its skeleton, error, offline or not-found state. Goes directly in a `Screen`. */
export function QueryView<Data>({
  query,
  skeleton = <DetailSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data === null) return <MissingRecord />;
  if (hasErrorCode(query.error, "not_found")) return <NotFoundState />;
  if (query.data !== undefined) return children(query.data);
  return <Body>{query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton}</Body>;
}
