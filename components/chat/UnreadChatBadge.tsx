import type { ReactElement } from "react";

import { useUnreadThreadCount } from "@/api/chat";
import { CountBadge } from "@/components/CountBadge";

export function UnreadChatBadge(): ReactElement {
  return <CountBadge count={useUnreadThreadCount()} />;
}
