import { i18n } from "@/locales/i18n";
import { getServices } from "@/services/registry";
import type { Coordinates, LocalImage } from "@/services/types";
import { chooseAction, confirmAction } from "@/stores/dialog";
import { showToast } from "@/stores/toast";

/** Says why a denied permission is needed, and offers the system settings. */
export async function explainDeniedPermission(
  kind: "camera" | "gallery" | "location" | "notifications",
): Promise<void> {
  const shouldOpenSettings = await confirmAction({
    title: i18n.t(`common.permissions.${kind}.title`),
    message: i18n.t(`common.permissions.${kind}.reason`),
    confirmLabel: i18n.t("common.permissions.openSettings"),
    cancelLabel: i18n.t("common.notNow"),
  });
  if (shouldOpenSettings) await getServices().system.openSettings();
}

/** Asks for camera or gallery, then picks. Resolves to an empty list on cancellation or denial. */
export async function pickImages(maxCount: number): Promise<LocalImage[]> {
  const source = await chooseAction({
    actions: [
      { value: "camera", label: i18n.t("common.photos.takePhoto"), icon: "camera" },
      { value: "gallery", label: i18n.t("common.photos.chooseFromGallery"), icon: "images" },
    ],
  });
  if (!source) return [];
  const images = await getServices().images.pick(source, maxCount);
  if (images !== "denied") return images;
  await explainDeniedPermission(source);
  return [];
}

/** Explains before the system asks. Resolves to null when the user declines or the device has no position. */
export async function requestPosition(): Promise<Coordinates | null> {
  const { location } = getServices();
  const permission = await location.getPermission();
  if (permission === "undetermined") {
    const isAllowed = await confirmAction({
      title: i18n.t("common.permissions.location.question"),
      message: i18n.t("common.permissions.location.reason"),
      confirmLabel: i18n.t("common.permissions.location.allow"),
      cancelLabel: i18n.t("common.notNow"),
    });
    if (!isAllowed) return null;
  }
  const position = await location.getPosition().catch(() => null);
  if (position === null) showToast(i18n.t("common.permissions.location.unavailable"), { isError: true });
  if (position !== "denied") return position;
  if (permission === "denied") await explainDeniedPermission("location");
  return null;
}
