import type { Contribution } from '@vadrouille/domain/contributions/contribution';
import type { ListingReport } from '@vadrouille/domain/moderation/listing-report';
import type { QueuedPhoto } from '@vadrouille/domain/photos/photo';
import type { Reply } from '@vadrouille/domain/replies/reply';
import type { ReviewWithPlace } from '@vadrouille/domain/reviews/review';
import type { Submission } from '@vadrouille/domain/submissions/submission';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { RatingStars } from '@/features/reviews/RatingStars';

import { DecisionButton } from './DecisionButton';
import { PhotoEditSheet } from './edits/PhotoEditSheet';
import { PlaceEditSheet } from './edits/PlaceEditSheet';
import { PublishedPlaceEditSheet } from './edits/PublishedPlaceEditSheet';
import { ReviewEditSheet } from './edits/ReviewEditSheet';
import { PhotoPreviews } from './PhotoPreviews';
import { QueueCard } from './QueueCard';
import { SubmissionPosition } from './SubmissionPosition';

function useHidingReasons({ flags, checkReasons }: Contribution): string[] {
  const { t } = useTranslation(['moderation', 'errors']);
  const reasons = checkReasons.map((reason) => t(`errors:checkReasons.${reason}`));
  return flags > 0 ? [t('flagCount', { count: flags }), ...reasons] : reasons;
}

export function SubmissionQueueCard({ item }: { item: Submission }): ReactElement {
  const { t } = useTranslation('errors');
  return (
    <QueueCard
      targetType="place"
      item={item}
      place={item}
      isPlacePublished={false}
      reasons={item.reasons.map((reason) => t(`checkReasons.${reason}`))}
      renderEditSheet={(closeSheet) => <PlaceEditSheet place={item} onClose={closeSheet} />}
    >
      <PhotoPreviews title={item.name} photos={item.photos} />
      {item.description !== null && <Text>{item.description}</Text>}
      <SubmissionPosition submission={item} />
    </QueueCard>
  );
}

export function PhotoQueueCard({ item }: { item: QueuedPhoto }): ReactElement {
  const { t } = useTranslation('moderation');
  const { place, purpose } = item;
  const title = place?.name ?? t(purpose ? `photoPurposes.${purpose}` : 'targets.photo');
  const reasons = useHidingReasons(item);
  return (
    <QueueCard
      targetType="photo"
      item={item}
      place={place}
      title={title}
      reasons={reasons}
      renderEditSheet={
        item.author && place
          ? (closeSheet) => (
              <PhotoEditSheet photo={{ ...item, place, placeId: place.id }} onClose={closeSheet} />
            )
          : undefined
      }
    >
      <PhotoPreviews title={title} photos={[item]} />
    </QueueCard>
  );
}

/** A review or a reply. */
export function ReviewQueueCard({ item }: { item: ReviewWithPlace | Reply }): ReactElement {
  const reasons = useHidingReasons(item);
  const targetType = 'rating' in item ? 'review' : 'reply';
  return (
    <QueueCard
      targetType={targetType}
      item={item}
      place={item.place}
      reasons={reasons}
      renderEditSheet={(closeSheet) => (
        <ReviewEditSheet targetType={targetType} content={item} onClose={closeSheet} />
      )}
    >
      {'rating' in item && <RatingStars rating={item.rating} />}
      {item.text !== '' && <Text>{item.text}</Text>}
    </QueueCard>
  );
}

export function ReportQueueCard({ item }: { item: ListingReport }): ReactElement {
  const { t } = useTranslation(['moderation', 'reports']);
  const { id: placeId, status } = item.place;
  const isPublished = status === 'published';
  return (
    <QueueCard
      targetType="report"
      item={item}
      place={item.place}
      isPlacePublished={isPublished}
      reasons={[t(`reports:problems.${item.problem}`)]}
      renderEditSheet={
        isPublished
          ? (closeSheet) => <PublishedPlaceEditSheet placeId={placeId} onClose={closeSheet} />
          : undefined
      }
      extraAction={
        isPublished && (
          <DecisionButton
            variant="text"
            label={t('actions.removePlace')}
            decision={{ targetType: 'place', targetId: placeId, action: 'reject' }}
          />
        )
      }
    >
      {item.note !== '' && <Text>{item.note}</Text>}
      <Text variant="caption" color="textSecondary">
        {t(isPublished ? 'reportHint' : 'placeRemoved')}
      </Text>
    </QueueCard>
  );
}
