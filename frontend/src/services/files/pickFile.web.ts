import { FILE_CHUNK_BYTES, type PickedFile } from './pickedFile';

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
  if (!file) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    async readChunks(handleChunk): Promise<void> {
      for (let offset = 0; offset < file.size; offset += FILE_CHUNK_BYTES) {
        const chunk = file.slice(offset, offset + FILE_CHUNK_BYTES);
        await handleChunk(new Uint8Array(await chunk.arrayBuffer()));
      }
    },
  };
}
