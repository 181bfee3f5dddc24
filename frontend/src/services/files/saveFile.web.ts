import type { SavedFile } from './savedFile';

/** Safari reads the object URL only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export async function saveFile({ name, mimeType, content }: SavedFile): Promise<void> {
  const blob = await new Response(content, { headers: { 'Content-Type': mimeType } }).blob();
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
