import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Chip } from "@/components/Chip";
import { spacing } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { getApiUrl } from "@/services/registry";
import { startSession, useAuth } from "@/stores/auth";
import { chooseAction } from "@/stores/dialog";

const DEMO_ACCOUNTS = [
  { value: "lahore-studio", label: "Studio in Lahore", icon: "business" },
  { value: "lahore-freelancer", label: "Freelancer in Lahore", icon: "camera" },
  { value: "jaipur-studio", label: "Studio in Jaipur", icon: "business" },
  { value: "jaipur-freelancer", label: "Freelancer in Jaipur", icon: "camera" },
] as const;

async function signInAsDemoAccount(): Promise<void> {
  const key = await chooseAction({ title: "Demo accounts", actions: DEMO_ACCOUNTS });
  if (!key) return;
  const response = await fetch(`${getApiUrl()}/dev/sign-in`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ key }),
  });
  if (!response.ok) throw new Error(`POST /dev/sign-in answered ${response.status}`);
  await startSession(await response.json());
}

export function DemoLogins(): ReactElement | null {
  const isSignedIn = useAuth((state) => state.session !== null);
  const insets = useSafeAreaInsets();
  const signIn = useAction(signInAsDemoAccount);
  if (isSignedIn) return null;
  return (
    <View style={[styles.corner, { top: insets.top + spacing.xs }]}>
      <Chip label="Demo" icon="flask" onPress={signIn.run} />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: "absolute", end: spacing.md } });
