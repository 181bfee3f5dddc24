/** Maps the `key` of a keyboard event to its action. */
export type KeyHandlers = Partial<Record<string, () => void>>;

/** React Native delivers no key events outside a text input. */
export function useKeyHandlers(_handlers: KeyHandlers): void {}
