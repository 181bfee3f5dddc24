import {
  PLACE_DESCRIPTION_MAX_LENGTH,
  PLACE_NAME_MAX_LENGTH,
  PLACE_NAME_MIN_LENGTH,
} from '@vadrouille/domain/places/limits';
import {
  PENDING_SUBMISSION_MAX_COUNT,
  SUBMISSION_MAX_PHOTO_COUNT,
} from '@vadrouille/domain/submissions/limits';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { PhotoField } from '@/features/photos/PhotoField';
import { usePhotoPicker } from '@/features/photos/usePhotoPicker';
import { CategoryField } from '@/features/submissions/CategoryField';
import { DuplicateWarning } from '@/features/submissions/DuplicateWarning';
import { useDuplicatesQuery, useOwnSubmissions } from '@/features/submissions/submissionQueries';
import { useErrorText } from '@/i18n/useErrorText';
import { spacing } from '@/theme/metrics';

import { type DraftField, findFieldCode, findMissingField } from './draftErrors';
import { GpxField } from './GpxField';
import { PositionField } from './PositionField';
import { SubmitPlaceHeader } from './SubmitPlaceHeader';
import { useSubmissionForm } from './useSubmissionForm';

export function SubmitPlaceForm({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation(['submissions', 'photos']);
  const { describeErrorCode, describeFieldCode, describeFields } = useErrorText();
  const { draft, isSending, updateDraft, submitDraft } = useSubmissionForm(userId);
  const picker = usePhotoPicker(draft.photoIds, SUBMISSION_MAX_PHOTO_COUNT, (photoIds) =>
    updateDraft({ photoIds }),
  );
  const duplicatesQuery = useDuplicatesQuery(draft);
  const [nearestDuplicate, ...otherDuplicates] = duplicatesQuery.data?.items ?? [];
  const positionError = describeFields(duplicatesQuery.error).near;
  const isLimitReached =
    useOwnSubmissions().pendingCount >= PENDING_SUBMISSION_MAX_COUNT && !isSending;

  function describeInvalidField(field: DraftField): string | undefined {
    const code = findFieldCode(draft, field);
    return code && describeFieldCode(code);
  }

  function describeBlockingError(): string | undefined {
    if (isLimitReached) return describeErrorCode('too_many_pending_submissions');
    const field = findMissingField(draft);
    if (field === 'photoIds') return t('photos:field.required');
    return field ? t(`missing.${field}`, { minLength: PLACE_NAME_MIN_LENGTH }) : positionError;
  }

  const blockingMessage = describeBlockingError();
  const rejectionMessage =
    draft.refusal && !isSending ? describeErrorCode(draft.refusal.code) : null;
  const footerMessage = blockingMessage ?? rejectionMessage;
  useAnnouncement(rejectionMessage);

  const footer = (
    <>
      {/* Beside Submit, so that it is in view at any scroll position. */}
      {nearestDuplicate && <DuplicateWarning place={nearestDuplicate} />}
      {footerMessage !== null && (
        <Text role="status" variant="caption" color="danger" align="center">
          {footerMessage}
        </Text>
      )}
      <Button
        label={t('submit')}
        disabled={blockingMessage !== undefined || picker.isPicking}
        loading={isSending}
        onPress={submitDraft}
      />
    </>
  );
  return (
    <Screen
      scrollable
      title={t('title')}
      header={<SubmitPlaceHeader userId={userId} />}
      footer={footer}
    >
      {isLimitReached && (
        <Banner
          tone="warning"
          message={t('limit', { maxCount: PENDING_SUBMISSION_MAX_COUNT })}
          action={{ label: t('mine.title'), onPress: () => router.dismissTo('/my-submissions') }}
        />
      )}
      <View style={[styles.fields, isSending && styles.inert]}>
        <PhotoField picker={picker} error={describeInvalidField('photoIds')} />
        <TextField
          label={t('fields.name')}
          value={draft.name}
          error={describeInvalidField('name')}
          maxLength={PLACE_NAME_MAX_LENGTH}
          readOnly={isSending}
          autoComplete="off"
          returnKeyType="done"
          onChangeText={(name) => updateDraft({ name })}
        />
        <CategoryField
          value={draft.category}
          error={describeInvalidField('category')}
          onChange={(category) => updateDraft({ category })}
        />
        <View style={styles.position}>
          <PositionField
            value={draft.coordinates}
            category={draft.category}
            error={positionError ?? describeInvalidField('coordinates')}
            onChange={(coordinates) => updateDraft({ coordinates })}
          />
          {otherDuplicates.map((place) => (
            <DuplicateWarning key={place.id} place={place} />
          ))}
        </View>
        {draft.category === 'trail' && (
          <GpxField
            value={draft.gpxFile}
            error={describeInvalidField('gpxFile')}
            onChange={(gpxFile) => updateDraft({ gpxFile })}
          />
        )}
        <TextField
          multiline
          label={t('fields.description')}
          placeholder={t('fields.descriptionPlaceholder')}
          value={draft.description}
          error={describeInvalidField('description')}
          maxLength={PLACE_DESCRIPTION_MAX_LENGTH}
          readOnly={isSending}
          onChangeText={(description) => updateDraft({ description })}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  position: { gap: spacing.xs },
  inert: { pointerEvents: 'none' },
});
