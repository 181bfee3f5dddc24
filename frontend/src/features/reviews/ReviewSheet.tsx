import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import {
  type Review,
  REVIEW_TEXT_MAX_LENGTH,
  reviewInputSchema,
} from '@vadrouille/domain/reviews/review';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useExplorerGate } from '@/features/auth/useExplorerGate';
import { enqueueUpload } from '@/features/uploads/enqueueUpload';
import type { UploadPayload } from '@/features/uploads/uploadKinds';
import { ApiError } from '@/services/api/ApiError';
import { invalidateAfterWrite } from '@/services/api/invalidation';
import { useErrorText } from '@/services/api/useErrorText';
import { createUuid } from '@/services/createUuid';
import { showToast } from '@/services/toasts';

import { RatingField } from './RatingField';
import { hasSameValues, type ReviewValues } from './reviewUpload';
import { useOwnReview } from './useOwnReview';
import { VisitMonthField } from './VisitMonthField';

const EMPTY_VALUES: ReviewValues = { rating: 0, text: '', visitMonth: null };

function isAlreadyReviewed(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'already_reviewed';
}

interface ReviewSheetProps {
  place: PlaceReference;
  /** The copy that a list holds, so that editing starts at once and works offline. */
  listedReview?: Review;
  onClose: () => void;
}

/** Writes or edits the user's review of `place`. A visitor signs in when they submit it. */
export function ReviewSheet({ place, listedReview, onClose }: ReviewSheetProps): ReactElement {
  const { t } = useTranslation(['reviews', 'uploads', 'common']);
  const { describeFields } = useErrorText();
  const queryClient = useQueryClient();
  const runAsExplorer = useExplorerGate();
  const { review = listedReview, upload } = useOwnReview(place.id);
  const savedVersion = upload?.payload ?? review;
  const [draftId] = useState(() => savedVersion?.id ?? createUuid());
  const [draft, setDraft] = useState<ReviewValues>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const values = draft ?? savedVersion ?? EMPTY_VALUES;

  const mutation = useMutation({
    mutationFn: (payload: UploadPayload<'review'>) => enqueueUpload('review', payload),
    onSuccess: (outcome) => {
      const isQueued = outcome.status === 'queued';
      showToast({
        message: t(isQueued ? 'uploads:queuedNotice' : `saved.${outcome.result.status}`),
      });
    },
    onError: (error) => {
      if (isAlreadyReviewed(error)) void invalidateAfterWrite(queryClient, 'review');
    },
  });
  const validation = reviewInputSchema.safeParse(values);
  const fieldErrors = describeFields((isSubmitted && validation.error) || mutation.error);
  // A draft written before sign-in, or offline, did not start from the existing review.
  const isReplacing = review !== undefined && review.id !== draftId && values !== review;

  function submitReview(): void {
    // A refusal removes the upload that `values` may come from.
    setDraft({ ...values });
    setIsSubmitted(true);
    if (!validation.success) return;
    const payload = { ...validation.data, id: review?.id ?? draftId, place };
    runAsExplorer(() => mutation.mutate(payload, { onSuccess: onClose }));
  }

  return (
    <FormSheet
      title={place.name}
      submitLabel={
        isReplacing ? t('form.replace') : t(review ? 'common:actions.save' : 'form.publish')
      }
      mutation={
        isReplacing && isAlreadyReviewed(mutation.error) ? { ...mutation, error: null } : mutation
      }
      fieldNames={['text', 'visitMonth']}
      isDirty={!hasSameValues(values, savedVersion ?? EMPTY_VALUES)}
      onSubmit={submitReview}
      onClose={onClose}
    >
      {isReplacing && <Banner tone="warning" message={t('form.replaceNotice')} />}
      <RatingField
        value={values.rating}
        hasError={fieldErrors.rating !== undefined}
        onChange={(rating) => setDraft({ ...values, rating })}
      />
      <View>
        <TextField
          multiline
          label={t('form.text')}
          placeholder={t('form.placeholder')}
          value={values.text}
          error={fieldErrors.text}
          style={styles.text}
          onChangeText={(text) => setDraft({ ...values, text })}
        />
        <Text
          variant="caption"
          align="right"
          color={values.text.length > REVIEW_TEXT_MAX_LENGTH ? 'danger' : 'textSecondary'}
        >
          {t('form.length', { length: values.text.length, limit: REVIEW_TEXT_MAX_LENGTH })}
        </Text>
      </View>
      {/* The key shows the month of a review that loads after the sheet has opened. */}
      <VisitMonthField
        key={savedVersion?.id}
        value={values.visitMonth}
        error={fieldErrors.visitMonth}
        onChange={(visitMonth) => setDraft({ ...values, visitMonth })}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 128 } });
