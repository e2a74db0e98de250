import type { ReactElement, ReactNode } from "react";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import type { IconButtonProps } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { OverlayHost } from "@/components/overlays/OverlayHost";
import { SheetSurface, type SheetSurfaceProps } from "@/components/overlays/SheetSurface";

interface ModalLayerProps {
  isOpen: boolean;
  onClose: () => void;
  /** Read by screen readers. */
  label?: string;
  children: ReactNode;
}

/** A window above the screens. Android's back button closes it, and dialogs and toasts appear above it. */
export function ModalLayer({ isOpen, onClose, label, children }: ModalLayerProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <OverlayHost>{children}</OverlayHost>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** A bottom sheet as tall as its content. */
export function Sheet({ isOpen, ...surface }: SheetSurfaceProps & { isOpen: boolean }): ReactElement {
  return (
    <ModalLayer isOpen={isOpen} onClose={surface.onClose} label={surface.title}>
      <SheetSurface {...surface} />
    </ModalLayer>
  );
}

/** A full-page sheet, for a picker with a search field and a long list. */
export function PageSheet({
  title,
  action,
  children,
  ...layer
}: ModalLayerProps & { title: string; action?: IconButtonProps }): ReactElement {
  return (
    <ModalLayer {...layer} label={title}>
      <Screen title={title} action={action} isModal onBack={layer.onClose}>
        {children}
      </Screen>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
