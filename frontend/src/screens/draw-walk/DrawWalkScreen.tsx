import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useWalkQuery } from '@/features/walks/useWalkQuery';
import { createDraft } from '@/services/walks/drawingDrafts';
import { WALKS_HREF } from '@/services/walks/walkNavigation';

import { DrawingEditor } from './DrawingEditor';

/** Draws a new walk, or edits the drawn walk of the parameter `id`. */
export function DrawWalkScreen(): ReactElement {
  const { t } = useTranslation('walks');
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { data: walk, isError, refetch } = useWalkQuery(id ?? '');
  const drawing = walk?.drawing;
  const initialDraft = useMemo(() => createDraft(id || undefined, drawing), [id, drawing]);
  if (!id || drawing) return <DrawingEditor key={id} initialDraft={initialDraft} />;

  const title = t('create.draw.label');
  const isMissing = Boolean(id) && walk !== undefined && !drawing;
  return (
    <Screen
      scrollable
      title={title}
      header={<ScreenHeader hasBackButton title={title} parentHref={WALKS_HREF} />}
    >
      {isMissing && (
        <EmptyState icon="hiking" title={t('missing.title')} message={t('missing.message')} />
      )}
      {isError && <RetryBanner message={t('unreadable')} onRetry={() => void refetch()} />}
      {!isMissing && !isError && <Skeleton height={450} />}
    </Screen>
  );
}
