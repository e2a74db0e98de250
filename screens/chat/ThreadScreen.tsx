import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type Thread, useThread } from "@/api/chat";
import { ClosedThreadNotice } from "@/components/chat/ClosedThreadNotice";
import { Composer } from "@/components/chat/Composer";
import { MessageList } from "@/components/chat/MessageList";
import { MessageSkeleton } from "@/components/chat/MessageSkeleton";
import { SubjectCard } from "@/components/chat/SubjectCard";
import { ThreadTitle } from "@/components/chat/ThreadTitle";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { Toolbar } from "@/components/layout/Toolbar";
import { QueryView } from "@/components/states/QueryView";
import { useAction } from "@/hooks/useAction";
import { useBlockUser } from "@/hooks/useBlockUser";
import type { ScreenProps } from "@/navigation/types";
import { chooseAction } from "@/stores/dialog";

function Conversation({ thread }: { thread: Thread }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // The keyboard covers the home indicator, for which the footer already has padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.conversation}
    >
      {thread.subject && (
        <Toolbar>
          <SubjectCard subject={thread.subject} />
        </Toolbar>
      )}
      <MessageList thread={thread} />
      <Footer>
        {thread.status === "open" ? (
          <Composer threadId={thread.id} />
        ) : (
          <ClosedThreadNotice thread={thread} />
        )}
      </Footer>
    </KeyboardAvoidingView>
  );
}

export default function ThreadScreen({ route, navigation }: ScreenProps<"Thread">): ReactElement {
  const { t } = useTranslation();
  const threadQuery = useThread(route.params);
  const thread = threadQuery.data;
  const { blockUser, unblockUser } = useBlockUser();

  const openMenu = useAction(async ({ peer, status }: Thread) => {
    const choice = await chooseAction({
      title: peer.name,
      actions: [
        { value: "report", label: t("moderation.report"), icon: "flag" },
        status === "blocked"
          ? { value: "unblock", label: t("moderation.unblock"), icon: "lock-open" }
          : { value: "block", label: t("moderation.block"), icon: "ban", isDestructive: true },
      ],
    });
    if (choice === "report") navigation.navigate("Report", { targetType: "profile", targetId: peer.id });
    if (choice === "block") await blockUser(peer);
    if (choice === "unblock") await unblockUser(peer);
  });

  return (
    <Screen
      title={thread ? <ThreadTitle thread={thread} /> : t("common.tabs.Chat")}
      action={
        thread?.peer.name
          ? { icon: "ellipsis-horizontal", label: t("common.more"), onPress: () => openMenu.run(thread) }
          : undefined
      }
    >
      <QueryView query={threadQuery} skeleton={<MessageSkeleton />}>
        {(data) => <Conversation key={data.id} thread={data} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ conversation: { flex: 1 } });
