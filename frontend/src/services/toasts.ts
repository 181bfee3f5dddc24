import { create } from 'zustand';

export interface ToastContent {
  message: string;
  /** An error stays until it is dismissed; a neutral toast expires. */
  tone?: 'neutral' | 'error';
  action?: { label: string; onPress: () => void };
}

/** One slot per tone, so that a confirmation never replaces an unread error. */
const useToastStore = create<{ toasts: ToastContent[] }>(() => ({ toasts: [] }));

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
