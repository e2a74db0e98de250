import { create } from "zustand";

import type { IconName } from "@/constants/icons";

export interface DialogAction<Value extends string = string> {
  value: Value;
  label: string;
  icon: IconName;
  isDestructive?: boolean;
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type Dialog =
  | ({ kind: "confirmation" } & Confirmation)
  | { kind: "actions"; title?: string; actions: readonly DialogAction[] };

interface OpenDialog {
  dialog: Dialog;
  resolve: (answer: string | null) => void;
}

export const CONFIRMED = "confirmed";

export const useDialog = create<{ open: OpenDialog | null }>(() => ({ open: null }));

/** Closes the open dialog. `answer` is null when it is dismissed. */
export function answerDialog(answer: string | null): void {
  useDialog.getState().open?.resolve(answer);
  useDialog.setState({ open: null });
}

function openDialog(dialog: Dialog): Promise<string | null> {
  answerDialog(null);
  return new Promise((resolve) => useDialog.setState({ open: { dialog, resolve } }));
}

export async function confirmAction(confirmation: Confirmation): Promise<boolean> {
  return (await openDialog({ kind: "confirmation", ...confirmation })) === CONFIRMED;
}

/** Resolves to the chosen action's value, or to null when the sheet is dismissed. */
export async function chooseAction<const Value extends string>(sheet: {
  title?: string;
  actions: readonly DialogAction<Value>[];
}): Promise<Value | null> {
  return (await openDialog({ kind: "actions", ...sheet })) as Value | null;
}
