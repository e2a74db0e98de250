import { create } from "zustand";

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, options?: Omit<Toast, "message">): void {
  useToast.setState({ toast: { message, ...options } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
