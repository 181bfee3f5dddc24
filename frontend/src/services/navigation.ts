import { type Href, router } from 'expo-router';

/** Returns to the previous screen, or opens `fallbackHref` after a reload or a deep link. */
export function goBackOrReplace(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

/** Returns to the previous screen, or to Explore when there is none. */
export function goBack(): void {
  goBackOrReplace('/');
}
