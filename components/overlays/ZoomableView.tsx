import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useIsRightToLeft } from "@/hooks/useLanguage";

interface ZoomableViewProps {
  /** Called with 1 for the next item or -1 for the previous, on a swipe while not zoomed. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

export function ZoomableView({ onSwipe, children }: ZoomableViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const forwardSign = useIsRightToLeft() ? 1 : -1;
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, extent: number): number {
    "worklet";
    const maxOffset = (extent * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const pinch = usePinchGesture({
    onUpdate: (event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)),
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: (event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height));
    },
    onDeactivate: (event) => {
      const isSwipe = scale.get() === 1 && Math.abs(event.translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, Math.sign(event.translationX) * forwardSign);
    },
  });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: scale.get() > 1 ? clampOffset(offsetX.get(), width) : 0 },
      { translateY: scale.get() > 1 ? clampOffset(offsetY.get(), height) : 0 },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, pan, doubleTap)}>
      <View style={styles.frame}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  content: { flex: 1 },
});
