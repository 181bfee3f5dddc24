export interface ShareRequest {
  title: string;
  /** Path of a screen, such as `/place/<id>`. */
  path: string;
  /** Origin of the backend, which also serves the web app. */
  apiUrl: string;
}

/** `copied` means that the platform has no share sheet and the link is on the clipboard. */
export type ShareOutcome = 'shared' | 'dismissed' | 'copied';
