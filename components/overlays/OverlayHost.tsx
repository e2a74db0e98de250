import { type ReactElement, type ReactNode, useEffect, useId } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

import { DialogView } from "@/components/overlays/DialogView";
import { ToastView } from "@/components/overlays/ToastView";
import { useDialog } from "@/stores/dialog";

/** Ids of the mounted hosts, oldest first: the app's root, then each open modal. */
const useHostIds = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Shows the open dialog and toast above `children`, if this is the topmost host. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const id = useId();
  const isTopmost = useHostIds((state) => state.ids.at(-1) === id);
  const openDialog = useDialog((state) => (isTopmost ? state.open : null));

  useEffect(() => {
    useHostIds.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHostIds.setState(({ ids }) => ({ ids: ids.filter((hostId) => hostId !== id) }));
  }, [id]);

  return (
    <>
      <View aria-hidden={openDialog !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {openDialog && <DialogView dialog={openDialog.dialog} />}
      {isTopmost && <ToastView />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
