import { create } from 'zustand';

const useHelpStore = create(() => ({ isVisible: false }));

export function setSiteSettingsHelpVisible(isVisible: boolean): void {
  useHelpStore.setState({ isVisible });
}

export function useIsSiteSettingsHelpVisible(): boolean {
  return useHelpStore((state) => state.isVisible);
}
