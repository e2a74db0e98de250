import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { MediaImage } from "@/components/MediaImage";
import { PhotoViewer } from "@/components/overlays/PhotoViewer";
import { StatusPill } from "@/components/StatusPill";
import { Touchable } from "@/components/Touchable";
import { radii, spacing } from "@/constants/theme";
import { isolateLeftToRight } from "@/utils/text";

const ASPECT_RATIO = 1.2;

/** Swipes through photos across the screen's width, and opens each at full size. */
export function PhotoCarousel({ photoIds }: { photoIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  // Only the first photo loads at full size until the user swipes.
  const [hasScrolled, setHasScrolled] = useState(false);
  const total = photoIds.length;
  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onScroll={() => setHasScrolled(true)}
        scrollEventThrottle={500}
      >
        {photoIds.map((photoId, index) => (
          <Touchable
            key={photoId}
            aria-label={t("common.photos.numbered", { number: index + 1, total })}
            onPress={() => setOpenIndex(index)}
          >
            <MediaImage
              mediaId={photoId}
              size={index === 0 || hasScrolled ? "full" : "thumbnail"}
              style={{ width, height: width / ASPECT_RATIO }}
            />
            {total > 1 && (
              <View style={styles.counter}>
                <StatusPill
                  tone="overlay"
                  icon="images"
                  label={isolateLeftToRight(`${index + 1}/${total}`)}
                />
              </View>
            )}
          </Touchable>
        ))}
      </ScrollView>
      <PhotoViewer
        photos={photoIds.map((mediaId) => ({ mediaId }))}
        openIndex={openIndex}
        onClose={() => setOpenIndex(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, overflow: "hidden" },
  counter: { position: "absolute", bottom: spacing.md, end: spacing.md },
});
