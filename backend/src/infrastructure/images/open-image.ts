import type { Sharp, SharpOptions } from 'sharp';

/** Loads sharp at first use. */
export async function openImage(content: Buffer, options?: SharpOptions): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // libvips would keep the decoders of recent images, and their memory, though none is read again.
  sharp.cache(false);
  // The default, "warning", rejects the slightly nonconforming JPEGs that some phones write.
  return sharp(content, { failOn: 'error', ...options });
}
