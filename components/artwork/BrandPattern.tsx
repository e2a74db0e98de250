import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";

import { brandColors } from "@/constants/theme";

const TILE_SIZE = 40;
/** An eight-pointed star that touches the tile's edges, with lines to the tile's corners. */
const TILE_PATH =
  "M20 0L25.9 5.9H34.1V14.1L40 20L34.1 25.9V34.1H25.9L20 40L14.1 34.1H5.9V25.9L0 20L5.9 14.1V5.9H14.1Z" +
  "M0 0L5.9 5.9M40 0L34.1 5.9M40 40L34.1 34.1M0 40L5.9 34.1M20 15L25 20L20 25L15 20Z";

/** Fills its parent with a jaali lattice on the background `color`. */
export function BrandPattern({ color }: { color: string }): ReactElement {
  const patternId = useId();
  return (
    <View style={[styles.container, { backgroundColor: color }]} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
            <Path d={TILE_PATH} fill="none" stroke={brandColors.cream} strokeOpacity={0.14} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", inset: 0, pointerEvents: "none" },
});
