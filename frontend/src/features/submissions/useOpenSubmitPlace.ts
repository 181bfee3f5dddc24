import { router } from 'expo-router';

import { useExplorerGate } from '@/features/auth/useExplorerGate';

/** Returns a function that opens the form. A visitor signs in first. */
export function useOpenSubmitPlace(): () => void {
  const runAsExplorer = useExplorerGate();
  return () => runAsExplorer(() => router.navigate('/submit-place'));
}
