import { useQuery } from '@tanstack/react-query';

import type { gestureViews } from './gestureViews';

/** Returns the views that need Gesture Handler and Reanimated, or undefined until they load. */
export function useGestureViews(): typeof gestureViews | undefined {
  return useQuery({
    queryKey: ['gestureViews'],
    queryFn: () => import('./gestureViews'),
    staleTime: Infinity,
    gcTime: Infinity,
  }).data?.gestureViews;
}
