/** French names of days and months are in lower case, except at the start of a label. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
