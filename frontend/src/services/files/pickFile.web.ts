import type { PickedFile } from './pickedFile';
import { wrapBrowserFile } from './wrapBrowserFile';

/** Resolves with null when the user cancels. It must be called during a user's gesture. */
export async function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // Safari fires no event on a detached input.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? wrapBrowserFile(file) : null;
}
