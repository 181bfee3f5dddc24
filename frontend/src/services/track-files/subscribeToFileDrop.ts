/** A phone has no drag and drop: its files arrive through `redirectFileUrl`. */
export function subscribeToFileDrop(): () => void {
  return () => undefined;
}
