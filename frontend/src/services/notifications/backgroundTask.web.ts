// Browsers schedule no task: a hidden tab keeps its live connection, and a closed one runs nothing.

export function defineBackgroundTask(): void {}

export async function setBackgroundTaskEnabled(): Promise<void> {}
