import type { TemplateItemKey } from '@vadrouille/domain/checklists/templates';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives an item's own text, or its template's in the app's language. */
export function useItemText(): (
  item: { text: string } | { templateKey: TemplateItemKey },
) => string {
  const { t } = useTranslation('checklists');
  return (item) => ('text' in item ? item.text : t(`templateItems.${item.templateKey}`));
}
