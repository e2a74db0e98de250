import type { ReactElement } from "react";

import type { Schemas } from "@/api/types";
import { Avatar } from "@/components/Avatar";
import { Row, type RowProps } from "@/components/Row";
import { UserName } from "@/components/UserName";

export function PersonRow({
  user,
  ...row
}: Partial<RowProps> & { user: Schemas["UserSummary"] }): ReactElement {
  return (
    <Row
      leading={<Avatar name={user.name} logoId={user.logoId} />}
      title={<UserName user={user} />}
      {...row}
    />
  );
}
