import type { Sharp, SharpOptions } from 'sharp';

/** Loads sharp at first use. */
export async function openImage(content: Buffer, options?: SharpOptions): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // The default, "warning", refuses the slightly nonconforming JPEGs that some phones write.
  return sharp(content, { failOn: 'error', ...options });
}
