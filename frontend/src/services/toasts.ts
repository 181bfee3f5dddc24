import type { TFunction } from 'i18next';
import { create } from 'zustand';

/** A function is called at render time, for a toast shown before the language is known. */
export type ToastText = string | ((t: TFunction) => string);

export interface ToastContent {
  message: ToastText;
  /** An error stays until it is dismissed; a neutral toast expires. */
  tone?: 'neutral' | 'error';
  action?: { label: ToastText; onPress: () => void };
  /** Set by `showRemovalToast`: what its action calls, from the latest removal to the earliest. */
  restorers?: (() => void)[];
}

/** One slot per tone, so that a confirmation never replaces an unread error. */
const useToastStore = create<{ toasts: ToastContent[] }>(() => ({ toasts: [] }));

/** Height in points of the focused screen's action bar, or 0. Toasts float above it. */
export const useActionBarStore = create<{ height: number }>(() => ({ height: 0 }));

export function showToast({ tone = 'neutral', ...content }: ToastContent): void {
  // A message without an action leaves a removal undoable.
  const isKept = (toast: ToastContent): boolean =>
    toast.tone !== tone || (toast.restorers !== undefined && !content.action);
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter(isKept), { ...content, tone }],
  }));
}

/** Offers to undo a removal. One made while it is shown joins it, and Undo restores them all. */
export function showRemovalToast(message: string, restoreItem: () => void): void {
  const earlierRestorers = useToastStore
    .getState()
    .toasts.flatMap((toast) => toast.restorers ?? []);
  const restorers = [restoreItem, ...earlierRestorers];
  const count = restorers.length;
  showToast({
    message: count === 1 ? message : (t): string => t('removedItems', { ns: 'plan', count }),
    restorers,
    action: {
      label: (t) => t('actions.undo'),
      onPress: () => restorers.forEach((restore) => restore()),
    },
  });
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
