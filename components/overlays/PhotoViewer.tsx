import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { downloadFile } from "@/api/media";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Header } from "@/components/layout/Header";
import { Inline } from "@/components/layout/Stack";
import { MediaImage } from "@/components/MediaImage";
import { ModalLayer } from "@/components/overlays/Sheet";
import { ZoomableView } from "@/components/overlays/ZoomableView";
import { brandColors, spacing } from "@/constants/theme";
import { explainDeniedPermission } from "@/hooks/devicePrompts";
import { useAction } from "@/hooks/useAction";
import { ForcedDarkContext } from "@/hooks/useTheme";
import { getServices } from "@/services/registry";
import { showToast } from "@/stores/toast";

interface PhotoViewerProps {
  photos: readonly { mediaId: string; caption?: string | null }[];
  /** The photo that opens, or null when the viewer is closed. */
  openIndex: number | null;
  onClose: () => void;
  isPrivate?: boolean;
  /** Offers "Save to gallery". */
  canSave?: boolean;
}

function PhotoPager({
  photos,
  openIndex,
  onClose,
  isPrivate,
  canSave,
}: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(openIndex ?? 0);
  const photo = photos[index];
  const saveToGallery = useAction(async (mediaId: string) => {
    const fileUri = await downloadFile(`/media/${mediaId}`, `lamha-${mediaId}.jpg`);
    if ((await getServices().images.saveToGallery(fileUri)) === "denied")
      await explainDeniedPermission("gallery");
    else showToast(t("common.photos.savedToGallery"));
  });
  if (!photo) return null;

  const title = t("common.photos.numbered", { number: index + 1, total: photos.length });
  const moveBy = (step: number): void => setIndex(Math.min(photos.length - 1, Math.max(0, index + step)));
  const saveAction = {
    icon: "download-outline",
    label: t("common.photos.saveToGallery"),
    onPress: () => saveToGallery.run(photo.mediaId),
  } as const;

  return (
    <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <Header title={title} isModal onBack={onClose} action={canSave ? saveAction : undefined} />
      <ZoomableView key={photo.mediaId} onSwipe={moveBy}>
        <MediaImage
          mediaId={photo.mediaId}
          size="full"
          isPrivate={isPrivate}
          contentFit="contain"
          label={photo.caption || title}
          style={styles.photo}
        />
      </ZoomableView>
      <Inline style={styles.footer}>
        {photos.length > 1 && (
          <IconButton
            icon="chevron-back"
            label={t("common.photos.previous")}
            isDisabled={index === 0}
            onPress={() => moveBy(-1)}
          />
        )}
        <AppText align="center" numberOfLines={4} style={styles.caption}>
          {photo.caption}
        </AppText>
        {photos.length > 1 && (
          <IconButton
            icon="chevron-forward"
            label={t("common.photos.next")}
            isDisabled={index === photos.length - 1}
            onPress={() => moveBy(1)}
          />
        )}
      </Inline>
    </View>
  );
}

/** Full-screen photos, with pinch and double-tap zoom, and a swipe between them. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalLayer isOpen={props.openIndex !== null} onClose={props.onClose} label={t("common.photos.viewer")}>
      <ForcedDarkContext value>
        <PhotoPager {...props} />
      </ForcedDarkContext>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: brandColors.ink },
  photo: { flex: 1, backgroundColor: brandColors.ink },
  footer: { padding: spacing.md },
  caption: { flex: 1 },
});
