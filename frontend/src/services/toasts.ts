import type { TFunction } from 'i18next';
import { create } from 'zustand';

/** A function is called at render time, for a toast shown before the language is known. */
export type ToastText = string | ((t: TFunction) => string);

export interface ToastContent {
  message: ToastText;
  /** An error stays until it is dismissed; a neutral toast expires. */
  tone?: 'neutral' | 'error';
  action?: { label: ToastText; onPress: () => void };
}

/** One slot per tone, so that a confirmation never replaces an unread error. */
const useToastStore = create<{ toasts: ToastContent[] }>(() => ({ toasts: [] }));

/** Height in points of the focused screen's action bar, or 0. Toasts float above it. */
export const useActionBarStore = create<{ height: number }>(() => ({ height: 0 }));

export function showToast({ tone = 'neutral', ...content }: ToastContent): void {
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter((toast) => toast.tone !== tone), { ...content, tone }],
  }));
}

export function dismissToast(dismissedToast: ToastContent): void {
  useToastStore.setState(({ toasts }) => ({
    toasts: toasts.filter((toast) => toast !== dismissedToast),
  }));
}

export function useToasts(): ToastContent[] {
  return useToastStore((state) => state.toasts);
}

export function dismissAllToasts(): void {
  useToastStore.setState({ toasts: [] });
}
