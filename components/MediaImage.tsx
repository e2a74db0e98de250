import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";

import { getMediaUrl, type MediaSize } from "@/api/media";
import { useTheme } from "@/hooks/useTheme";
import { getAuthHeaders } from "@/stores/auth";

export interface MediaImageProps extends Pick<ImageProps, "style" | "contentFit"> {
  mediaId: string;
  /** Lists and grids use the default, `thumbnail`. */
  size?: MediaSize;
  /** Sends the token, for chat, gear and signature images. */
  isPrivate?: boolean;
  /** Read by screen readers. Without it the image is decorative. */
  label?: string;
}

const FADE_IN_MS = 150;

export function MediaImage({
  mediaId,
  size = "thumbnail",
  isPrivate,
  label,
  ...props
}: MediaImageProps): ReactElement {
  const { colors } = useTheme();
  const uri = getMediaUrl(mediaId, size);
  return (
    <Image
      source={{ uri, headers: isPrivate ? getAuthHeaders() : undefined }}
      recyclingKey={uri}
      transition={FADE_IN_MS}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ""}
      contentFit={props.contentFit}
      style={[{ backgroundColor: colors.chip }, props.style]}
    />
  );
}
