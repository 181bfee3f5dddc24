import { type AreaGuide, listHighlights } from '@vadrouille/domain/areas/area-guide';
import { getAreaPath } from '@vadrouille/domain/areas/area-reference';
import escapeHtml from 'escape-html';

import { getPhotoUrl } from '../../infrastructure/images/photo-files';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { findPublishedPlace } from '../places/places.service';

/** The keys are Open Graph properties, whose URLs must be absolute. */
export type LinkPreview = { title: string; description: string; url?: string; image?: string };

const SITE_NAME = 'Vadrouille';
const MAX_DESCRIPTION_LENGTH = 200;

/** A file of the web build, for a place that has no photo. */
const DEFAULT_IMAGE_PATH = '/link-preview.png';

function truncateDescription(description: string): string {
  const characters = [...description.replace(/\s+/g, ' ')];
  if (characters.length <= MAX_DESCRIPTION_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_DESCRIPTION_LENGTH - 1).join('')}…`;
}

export async function findPlacePreview(
  { database, publicUrl }: Pick<ServerDependencies, 'database' | 'publicUrl'>,
  placeId: string,
  { prefersEnglish }: { prefersEnglish: boolean },
): Promise<LinkPreview | undefined> {
  const place = await findPublishedPlace(database, placeId);
  if (!place) return undefined;
  const { descriptionFr, descriptionEn, coverPhotoId } = place;
  const description = (prefersEnglish && descriptionEn) || descriptionFr || descriptionEn;
  const commune = place.isCommuneApproximate ? null : place.commune;
  const location = [commune, place.region, 'France'].filter(Boolean).join(', ');
  const imagePath = coverPhotoId ? getPhotoUrl(coverPhotoId, 'full') : DEFAULT_IMAGE_PATH;
  return {
    title: place.name,
    description: truncateDescription(description || location),
    ...(publicUrl && {
      url: new URL(`/place/${place.id}`, publicUrl).href,
      image: new URL(imagePath, publicUrl).href,
    }),
  };
}

export function createAreaPreview(
  { publicUrl }: Pick<ServerDependencies, 'publicUrl'>,
  guide: AreaGuide,
  { prefersEnglish }: { prefersEnglish: boolean },
): LinkPreview {
  const highlights = listHighlights(guide);
  const names = highlights.map(({ name }) => name).join(', ');
  const description = prefersEnglish ? `Things to see: ${names}` : `À voir : ${names}`;
  const imagePath = highlights.find(({ thumbnailUrl }) => thumbnailUrl)?.thumbnailUrl;
  return {
    title: guide.area.name[prefersEnglish ? 'en' : 'fr'],
    description: names ? truncateDescription(description) : 'France',
    ...(publicUrl && {
      url: new URL(getAreaPath(guide.area), publicUrl).href,
      image: new URL(imagePath ?? DEFAULT_IMAGE_PATH, publicUrl).href,
    }),
  };
}

/** Replaces the title and description of `pageHtml` by the tags of `preview`. */
export function renderLinkPreview(pageHtml: string, preview: LinkPreview): string {
  const tags = [
    `<title>${escapeHtml(preview.title)} · ${SITE_NAME}</title>`,
    `<meta name="description" content="${escapeHtml(preview.description)}">`,
    ...Object.entries({ ...preview, type: 'website', site_name: SITE_NAME }).map(
      ([property, content]) => `<meta property="og:${property}" content="${escapeHtml(content)}">`,
    ),
    '<meta name="twitter:card" content="summary">',
  ];
  // A replacement string would expand `$&` and similar patterns in the place's texts.
  return pageHtml
    .replace(/<meta name="description"[^>]*>/, '')
    .replace(/<title>[^<]*<\/title>/, () => tags.join('\n'));
}
