import type { Checklist } from '../checklists/checklist';
import type { SavedPlace } from '../checklists/saved-place';
import { getChecklistTemplate, type TemplateItemKey } from '../checklists/templates';

type ItemContent = { text: string } | { templateKey: TemplateItemKey };

export interface MergedItem {
  /** Devices store it, so its format must not change. */
  key: string;
  content: ItemContent;
  /** Set for an item that each place needs separately. */
  placeName?: string;
}

function createMergedItem(content: ItemContent, place: SavedPlace): MergedItem {
  if ('text' in content) return { key: `text:${content.text.toLowerCase()}`, content };
  return content.templateKey === 'booked_ticket'
    ? { key: `${content.templateKey}:${place.id}`, content, placeName: place.name }
    : { key: content.templateKey, content };
}

/** Lists each item once, from the checklist of each of `places`, or else its category's template. */
export function mergeChecklists(places: SavedPlace[], checklists: Checklist[]): MergedItem[] {
  const items = places.flatMap((place) => {
    const contents: ItemContent[] =
      checklists.find((checklist) => checklist.place?.id === place.id)?.items ??
      getChecklistTemplate(place.category).map((templateKey) => ({ templateKey }));
    return contents.map((content) => createMergedItem(content, place));
  });
  return [...new Map(items.map((item) => [item.key, item])).values()];
}
