import type { ReactNode } from "react";

import { hasErrorCode } from "@/api/errors";
import type { HeaderProps } from "@/components/layout/Header";
import { Screen } from "@/components/layout/Screen";
import { QueryView } from "@/components/states/QueryView";

interface RecordScreenProps<Data> extends Pick<HeaderProps, "title" | "isModal"> {
  query: { data: Data | null | undefined; error: unknown; refetch: () => Promise<unknown> };
  /** Renders the whole screen, header included. */
  children: (data: Data) => ReactNode;
}

/** For a screen whose header depends on its record: shows the query's states under `title` until it has one. */
export function RecordScreen<Data>({ query, children, ...header }: RecordScreenProps<Data>): ReactNode {
  if (query.data && !hasErrorCode(query.error, "not_found")) return children(query.data);
  return (
    <Screen {...header}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
