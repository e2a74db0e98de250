import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useThreads } from "@/api/chat";
import { ThreadRow } from "@/components/chat/ThreadRow";
import { PagedList } from "@/components/layout/PagedList";
import { TabScreen } from "@/components/layout/TabScreen";
import { Toolbar } from "@/components/layout/Toolbar";
import { SearchField } from "@/components/SearchField";
import { EmptyState, NoMatchesState } from "@/components/states/EmptyState";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { usePendingMessages } from "@/sync/chat/pendingMessages";

export default function ChatListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const threads = useThreads(search);
  const lastPendingMessages = new Map(usePendingMessages().map((message) => [message.threadId, message]));

  return (
    <TabScreen title={t("common.tabs.Chat")}>
      <Toolbar>
        <SearchField value={searchText} onChange={setSearchText} placeholder={t("chat.search")} />
      </Toolbar>
      <PagedList
        query={threads}
        layout="rows"
        getKey={(thread) => thread.id}
        getItemBackground={(thread) => (thread.unreadCount > 0 ? "unreadRow" : undefined)}
        renderItem={(thread) => (
          <ThreadRow thread={thread} pendingMessage={lastPendingMessages.get(thread.id)} />
        )}
        empty={
          search ? (
            <NoMatchesState onClear={() => setSearchText("")} />
          ) : (
            <EmptyState
              icon="chatbubbles"
              title={t("chat.noThreadsTitle")}
              message={t("chat.noThreadsMessage")}
              action={{
                label: t("chat.findCrew"),
                onPress: () => navigation.navigate("Tabs", { screen: "Hire" }),
              }}
            />
          )
        }
      />
    </TabScreen>
  );
}
