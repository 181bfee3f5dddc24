import type { Event } from '@bugsnag/core';

function removeQueryStrings(text: string): string {
  return text.replace(/\?[\w%[\]-]+=\S*/g, '');
}

/** Removes identifiers, and query strings because they contain positions and search text. */
export function redactEvent(event: Event): void {
  // Bugsnag derives a user id from the IP address when the id is empty.
  event.setUser('[REDACTED]');
  event.device.id = undefined;
  event.request = {
    clientIp: '[REDACTED]',
    url: event.request.url?.replace(/[?#].*/s, ''),
  };
  event.context &&= removeQueryStrings(event.context);
  for (const error of event.errors) {
    error.errorMessage = removeQueryStrings(error.errorMessage);
    for (const frame of error.stacktrace) frame.file &&= removeQueryStrings(frame.file);
  }
}
