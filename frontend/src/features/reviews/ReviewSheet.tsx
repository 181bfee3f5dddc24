import { useMutation } from '@tanstack/react-query';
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
import { hasSameValues, type ReviewValues } from '@/features/uploads/kinds/reviewUpload';
import type { UploadPayload } from '@/features/uploads/uploadKinds';
import { useEnqueueUpload } from '@/features/uploads/useEnqueueUpload';
import { useErrorText } from '@/i18n/useErrorText';
import { ApiError } from '@/services/api/ApiError';
import { createUuid } from '@/services/createUuid';
import { showToast } from '@/services/toasts';

import { RatingField } from './RatingField';
import { useOwnReview } from './useOwnReview';
import { VisitMonthField } from './VisitMonthField';

const EMPTY_VALUES: ReviewValues = { rating: 0, text: '', visitMonth: null };

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

interface ReviewSheetProps {
  place: PlaceReference;
  /** The copy that a list stores, so that editing starts at once and works offline. */
  listedReview?: Review;
  onClose: () => void;
}

/** Writes or edits the user's review of `place`. A visitor signs in when they submit it. */
export function ReviewSheet({ place, listedReview, onClose }: ReviewSheetProps): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  const { describeFields } = useErrorText();
  const runAsExplorer = useExplorerGate();
  const enqueueUpload = useEnqueueUpload();
  const { review, upload } = useOwnReview(place.id, listedReview);
  const savedVersion = upload?.payload ?? review;
  // A deleted review's id is never accepted again: its text is published as a new review.
  const queuedVersion = upload?.refusal?.code === 'already_deleted' ? undefined : upload?.payload;
  const savedId = (queuedVersion ?? review)?.id;
  const [draftId, setDraftId] = useState(() => savedId ?? createUuid());
  const [draft, setDraft] = useState<ReviewValues>();
  // A review that loads before the first change is the one being edited.
  if (!draft && savedId && savedId !== draftId) setDraftId(savedId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const values = draft ?? savedVersion ?? EMPTY_VALUES;

  const mutation = useMutation({
    mutationFn: (payload: UploadPayload<'review'>) => enqueueUpload('review', payload),
    onSuccess: (outcome) => {
      if (outcome.status === 'sent') showToast({ message: t(`saved.${outcome.result.status}`) });
    },
    onError: (error) => {
      if (hasErrorCode(error, 'already_deleted')) setDraftId(createUuid());
    },
  });
  const validation = reviewInputSchema.safeParse(values);
  const fieldErrors = describeFields((isSubmitted && validation.error) || mutation.error);
  // A draft written before sign-in, or offline, did not start from the existing review.
  const isReplacing = review !== undefined && review.id !== draftId && values !== review;

  function submitReview(): void {
    // A rejection removes the upload that `values` may come from.
    setDraft({ ...values });
    setIsSubmitted(true);
    if (!validation.success) return;
    const id = review?.id ?? draftId;
    const previousValues = queuedVersion?.id === id ? queuedVersion.previousValues : review;
    const payload = { ...validation.data, id, place, previousValues };
    runAsExplorer(() => mutation.mutate(payload, { onSuccess: onClose }));
  }

  return (
    <FormSheet
      title={place.name}
      submitLabel={
        isReplacing ? t('form.replace') : t(review ? 'common:actions.save' : 'form.publish')
      }
      mutation={
        isReplacing && hasErrorCode(mutation.error, 'already_reviewed')
          ? { ...mutation, error: null }
          : mutation
      }
      fieldNames={['text', 'visitMonth']}
      isDirty={!hasSameValues(values, savedVersion ?? EMPTY_VALUES) && !mutation.isPending}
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
