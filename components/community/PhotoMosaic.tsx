import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { MediaImage } from "@/components/MediaImage";
import { PhotoViewer } from "@/components/overlays/PhotoViewer";
import { Touchable } from "@/components/Touchable";
import { brandColors } from "@/constants/theme";
import { isolateLeftToRight } from "@/utils/text";

const TILE_COUNT = 3;
const TILE_GAP = 2;

/** Shows a post's first photos: one large, and up to two beside it. Several photos load as thumbnails. */
export function PhotoMosaic({ photoIds }: { photoIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const total = photoIds.length;

  const [firstTile, ...sideTiles] = photoIds.slice(0, TILE_COUNT).map((photoId, index) => (
    <Touchable
      key={photoId}
      aria-label={t("common.photos.numbered", { number: index + 1, total })}
      onPress={() => setOpenIndex(index)}
      style={index === 0 && total >= TILE_COUNT ? styles.wideTile : styles.tile}
    >
      <MediaImage
        mediaId={photoId}
        size={total === 1 ? "full" : "thumbnail"}
        style={StyleSheet.absoluteFill}
      />
      {index === TILE_COUNT - 1 && total > TILE_COUNT && (
        <View style={[StyleSheet.absoluteFill, styles.remainder]}>
          <AppText variant="cardTitle" color="white">
            {isolateLeftToRight(`+${total - TILE_COUNT}`)}
          </AppText>
        </View>
      )}
    </Touchable>
  ));

  return (
    <View style={styles.mosaic}>
      {firstTile}
      {sideTiles.length > 0 && <View style={styles.side}>{sideTiles}</View>}
      <PhotoViewer
        photos={photoIds.map((mediaId) => ({ mediaId }))}
        openIndex={openIndex}
        onClose={() => setOpenIndex(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: "row", gap: TILE_GAP, aspectRatio: 1.4 },
  tile: { flex: 1 },
  wideTile: { flex: 2 },
  side: { flex: 1, gap: TILE_GAP },
  remainder: { alignItems: "center", justifyContent: "center", backgroundColor: brandColors.scrim },
});
