import type { PhotoCredit } from '@vadrouille/domain/photos/photo';
import { compile } from 'html-to-text';
import { z } from 'zod';

import { webUrl } from '../../importers/files/field-schemas';
import type { DownloadContext } from '../pipeline/download-source';
import { queryPages } from './query-pages';

/** One of Wikimedia's standard thumbnail widths. It rejects or throttles the others. */
const IMAGE_WIDTH_PX = 1280;
/** A longer text states conditions of use, which a credit line cannot meet. */
const AUTHOR_MAX_LENGTH = 200;

/** Licences that allow commercial use and resizing, and need no more than a credit line. */
const ACCEPTED_LICENSE =
  /^(?:CC0|Public domain|Licence Ouverte(?: \d\.\d)?|CC BY(?:-SA)? \d\.\d(?: [a-z]{2})?)$/i;

export interface CommonsImage {
  url: string;
  credit: PhotoCredit;
}

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: '[style*="display: none"]', format: 'skip' },
  ],
});

const pageSchema = z.object({ title: z.string(), imageinfo: z.array(z.unknown()).optional() });

const authorSchema = z.object({
  value: z.string().overwrite((html) => convertHtmlToText(html).replace(/\s+/g, ' ').trim()),
});

const usableImageSchema = z.object({
  mime: z.literal('image/jpeg'),
  thumburl: webUrl,
  descriptionurl: webUrl,
  extmetadata: z.object({
    LicenseShortName: z.object({ value: z.string().regex(ACCEPTED_LICENSE) }),
    Artist: authorSchema.optional(),
    // The credit line that the author requires, instead of `Artist`.
    Attribution: authorSchema.optional(),
  }),
});

/** Returns, by file name, the JPEG images that have an author and an accepted licence. */
export async function fetchCommonsImages(
  { wikimediaClient, config }: DownloadContext,
  fileNames: readonly string[],
  cacheDirectory: string,
): Promise<Map<string, CommonsImage>> {
  const pagesByTitle = await queryPages(wikimediaClient, {
    apiUrl: config.COMMONS_API_URL,
    titles: fileNames.map((fileName) => `File:${fileName}`),
    parameters: {
      prop: 'imageinfo',
      iiprop: 'url|mime|extmetadata',
      iiurlwidth: String(IMAGE_WIDTH_PX),
      iiextmetadatafilter: 'Artist|Attribution|LicenseShortName',
    },
    pageSchema,
    cacheDirectory,
  });
  const imagesByFileName = new Map<string, CommonsImage>();
  for (const fileName of fileNames) {
    const imageInfo = pagesByTitle.get(`File:${fileName}`)?.imageinfo?.[0];
    const { data: image } = usableImageSchema.safeParse(imageInfo);
    if (!image) continue;
    const {
      Artist: artist,
      Attribution: attribution,
      LicenseShortName: license,
    } = image.extmetadata;
    const author = attribution?.value || artist?.value;
    if (!author || author.length > AUTHOR_MAX_LENGTH) continue;
    imagesByFileName.set(fileName, {
      url: image.thumburl,
      credit: { author, license: license.value, sourceUrl: image.descriptionurl },
    });
  }
  return imagesByFileName;
}
