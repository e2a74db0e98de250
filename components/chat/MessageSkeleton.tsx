import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/states/Skeleton";
import { sizes } from "@/constants/theme";

const BUBBLE_WIDTHS = ["60%", "45%", "75%", "35%", "55%"] as const;

export function MessageSkeleton(): ReactElement {
  return (
    <Skeleton>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.own}>
          <SkeletonBlock width={width} height={sizes.touchTarget} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ own: { alignItems: "flex-end" } });
