import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { Card } from "@/components/Card";
import { Columns } from "@/components/layout/Columns";
import { Inline, Stack } from "@/components/layout/Stack";
import { RowGroup } from "@/components/RowGroup";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const PULSE_MS = 900;

/** Pulses its blocks, unless the system asks for reduced motion, and announces loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_MS }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width,
  height = spacing.lg,
}: {
  width: DimensionValue;
  height?: number;
}): ReactElement {
  return (
    <View style={{ width, height, borderRadius: radii.tile, backgroundColor: useTheme().colors.chip }} />
  );
}

function TitleBlocks({ tileSize }: { tileSize: number }): ReactElement {
  return (
    <Inline gap="md">
      <SkeletonBlock width={tileSize} height={tileSize} />
      <Stack gap="sm" isFlexible>
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="50%" height={spacing.md} />
      </Stack>
    </Inline>
  );
}

function RowBlocks({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <TitleBlocks tileSize={sizes.tile} />
        </View>
      ))}
    </RowGroup>
  );
}

function CardBlocks(): ReactElement {
  return (
    <Card style={styles.card}>
      <TitleBlocks tileSize={sizes.dateTile} />
      <SkeletonBlock width="70%" height={spacing.xl} />
      <SkeletonBlock width="35%" />
    </Card>
  );
}

function PhotoCardBlocks(): ReactElement {
  return (
    <Card>
      <SkeletonBlock width="100%" height={sizes.row * 2} />
      <SkeletonBlock width="80%" />
      <SkeletonBlock width="50%" height={spacing.md} />
    </Card>
  );
}

export function ListSkeleton({ layout = "cards" }: { layout?: "cards" | "rows" | "grid" }): ReactElement {
  return (
    <Skeleton>
      {layout === "rows" && <RowBlocks rowCount={6} />}
      {layout === "cards" && [0, 1, 2].map((index) => <CardBlocks key={index} />)}
      {layout === "grid" &&
        [0, 1].map((index) => (
          <Columns key={index}>
            <PhotoCardBlocks />
            <PhotoCardBlocks />
          </Columns>
        ))}
    </Skeleton>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <CardBlocks />
      <RowBlocks rowCount={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  card: { gap: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
