import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Screen } from "@/components/layout/Screen";
import { QueryView } from "@/components/states/QueryView";

interface FormLoaderProps<Data> {
  title: string;
  query: Pick<UseQueryResult<Data | null, unknown>, "data" | "error" | "refetch">;
  children: (data: Data) => ReactElement;
}

/** Renders a form once the data for its default values has loaded, and the query's state until then. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactElement {
  if (query.data) return children(query.data);
  return (
    <Screen isModal title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
