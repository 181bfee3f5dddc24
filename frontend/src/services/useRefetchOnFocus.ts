import type { RefetchOptions } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** A tab stays mounted, so its query would otherwise be fetched only once. */
export function useRefetchOnFocus(
  refetchQuery: (options: RefetchOptions) => Promise<unknown>,
): void {
  useFocusEffect(useCallback(() => void refetchQuery({ cancelRefetch: false }), [refetchQuery]));
}
