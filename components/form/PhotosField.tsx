import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { MediaPurpose } from "@/api/media";
import { AppText } from "@/components/AppText";
import { FieldFrame, type FieldFrameProps } from "@/components/form/FieldFrame";
import { Icon } from "@/components/Icon";
import { Inline } from "@/components/layout/Stack";
import { MediaImage } from "@/components/MediaImage";
import { Notice } from "@/components/Notice";
import { ProgressBar } from "@/components/ProgressBar";
import { Touchable } from "@/components/Touchable";
import { brandColors, radii, sizes, spacing } from "@/constants/theme";
import { pickImages } from "@/hooks/devicePrompts";
import { useAction } from "@/hooks/useAction";
import type { FieldProps } from "@/hooks/useAppForm";
import { useLatest } from "@/hooks/useLatest";
import { type UploadState, usePhotoUploads } from "@/hooks/usePhotoUploads";
import { useTheme } from "@/hooks/useTheme";
import { chooseAction, type DialogAction } from "@/stores/dialog";
import type { FormPhoto } from "@/utils/photos";

interface PhotosFieldProps extends FieldFrameProps, FieldProps<FormPhoto[]> {
  purpose: MediaPurpose;
  maxCount: number;
}

interface PhotoTileProps {
  photo: FormPhoto;
  upload?: UploadState;
  label: string;
  /** Only staff can read a verification document back, so its tile shows an icon instead. */
  isReadable: boolean;
  onPress: () => void;
}

const TILE_SIZE = 84;

function PhotoTile({ photo, upload, label, isReadable, onPress }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, styles.filled]}>
      {!isReadable && <Icon name="document-lock" color="gold" size={sizes.tile} />}
      {photo.mediaId && isReadable ? (
        <MediaImage mediaId={photo.mediaId} isPrivate style={StyleSheet.absoluteFill} />
      ) : null}
      {photo.localUri ? (
        <Image source={photo.localUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
      {upload && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          {upload.status === "failed" ? (
            <Icon name="alert-circle" color="white" size={sizes.iconLarge} />
          ) : (
            <ProgressBar fraction={upload.fraction} label={t("common.photos.uploading")} isOnBrand />
          )}
        </View>
      )}
    </Touchable>
  );
}

/** Picks, uploads, reorders and removes photos. `uploadedPhotos` parses its value. */
export function PhotosField({
  value: photos,
  onChange,
  purpose,
  maxCount,
  ...frame
}: PhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getUploadState, retryUpload } = usePhotoUploads(photos, onChange, purpose);
  const [failure] = photos.map(getUploadState).filter((upload) => upload?.status === "failed");
  const latestPhotos = useLatest(photos);

  const addPhotos = useAction(async () => {
    const images = await pickImages(maxCount - photos.length);
    onChange([...latestPhotos.current, ...images.map(({ uri }) => ({ localUri: uri, mediaId: null }))]);
  });

  async function editPhoto(index: number): Promise<void> {
    const actions: DialogAction<"earlier" | "later" | "remove">[] = [];
    if (index > 0)
      actions.push({ value: "earlier", label: t("common.photos.moveEarlier"), icon: "arrow-back" });
    if (index < photos.length - 1)
      actions.push({ value: "later", label: t("common.photos.moveLater"), icon: "arrow-forward" });
    actions.push({ value: "remove", label: t("common.remove"), icon: "trash", isDestructive: true });
    const action = await chooseAction({ actions });
    if (!action) return;

    const edited = [...latestPhotos.current];
    const removed = edited.splice(index, 1);
    if (action !== "remove") edited.splice(action === "earlier" ? index - 1 : index + 1, 0, ...removed);
    onChange(edited);
  }

  return (
    <FieldFrame {...frame}>
      <Inline isWrapping>
        {photos.map((photo, index) => (
          <PhotoTile
            key={index}
            photo={photo}
            upload={getUploadState(photo)}
            label={t("common.photos.numbered", { number: index + 1, total: photos.length })}
            isReadable={purpose !== "verification"}
            onPress={() => void editPhoto(index)}
          />
        ))}
        {photos.length < maxCount && (
          <Touchable
            aria-label={t("common.photos.add")}
            onPress={addPhotos.run}
            style={[
              styles.tile,
              styles.addTile,
              { borderColor: colors.controlBorder, backgroundColor: colors.card },
            ]}
          >
            <Icon name="camera" color="rowIcon" size={sizes.iconLarge} />
            <AppText variant="pill" align="center" maxFontSizeMultiplier={1.2}>
              {t("common.photos.add")}
            </AppText>
          </Touchable>
        )}
      </Inline>
      {failure && (
        <Notice
          tone="error"
          message={failure.message}
          action={{ label: t("common.photos.retryUpload"), onPress: () => photos.forEach(retryUpload) }}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input,
    overflow: "hidden",
  },
  filled: { backgroundColor: brandColors.emerald },
  addTile: { gap: spacing.xs, borderWidth: sizes.border, borderStyle: "dashed" },
  overlay: {
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.md,
    backgroundColor: brandColors.scrim,
  },
});
