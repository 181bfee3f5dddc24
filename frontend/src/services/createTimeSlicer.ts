const TIME_SLICE_MS = 20;

/** Returns a function that yields to the event loop once a time slice is spent. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStartMs = Date.now();
  };
}
