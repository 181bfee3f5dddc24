import { useMutation } from '@tanstack/react-query';
import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import {
  type ListingProblem,
  listingProblemSchema,
  type ListingReportInput,
  listingReportInputSchema,
} from '@vadrouille/domain/moderation/listing-report';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { OptionList } from '@/components/ui/OptionList';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useExplorerGate } from '@/features/auth/useExplorerGate';
import { enqueueUpload } from '@/features/uploads/enqueueUpload';
import { useErrorText } from '@/services/api/useErrorText';
import { createUuid } from '@/services/createUuid';
import { showToast } from '@/services/toasts';

interface ListingReportSheetProps {
  place: PlaceReference;
  onClose: () => void;
}

export function ListingReportSheet({ place, onClose }: ListingReportSheetProps): ReactElement {
  const { t } = useTranslation(['reports', 'uploads']);
  const { describeFields } = useErrorText();
  const runAsExplorer = useExplorerGate();
  const [problem, setProblem] = useState<ListingProblem | null>(null);
  const [note, setNote] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const mutation = useMutation({
    mutationFn: (report: ListingReportInput) =>
      enqueueUpload('listingReport', { placeId: place.id, placeName: place.name, report }),
    onSuccess: ({ status }) =>
      showToast({ message: t(status === 'sent' ? 'sent' : 'uploads:queuedNotice') }),
  });
  const validation = listingReportInputSchema.safeParse({ problem, note });
  const fieldErrors = describeFields((isSubmitted && validation.error) || mutation.error);
  const problemError = fieldErrors.problem && t('problemRequired');
  useAnnouncement(problemError);
  // The list collapses to the selection, which keeps the note above a small phone's keyboard.
  const listedProblems = problem ? [problem] : listingProblemSchema.options;

  function submitReport(): void {
    setIsSubmitted(true);
    if (!validation.success) return;
    const report = { ...validation.data, id: createUuid() };
    runAsExplorer(() => mutation.mutate(report, { onSuccess: onClose }));
  }

  return (
    <FormSheet
      title={t('title')}
      submitLabel={t('send')}
      mutation={mutation}
      fieldNames={['note']}
      isDirty={note.trim() !== ''}
      onSubmit={submitReport}
      onClose={onClose}
    >
      <Text aria-live="polite" color={problemError ? 'danger' : 'textSecondary'}>
        {problemError ?? t('question')}
      </Text>
      <OptionList
        title={t('question')}
        options={listedProblems.map((value) => ({ value, label: t(`problems.${value}`) }))}
        value={problem}
        onSelect={setProblem}
      />
      {problem && (
        <>
          <TextField
            multiline
            label={t(problem === 'other' ? 'note' : 'optionalNote')}
            placeholder={t('notePlaceholder')}
            value={note}
            error={fieldErrors.note}
            onChangeText={setNote}
          />
          <Button variant="text" label={t('changeProblem')} onPress={() => setProblem(null)} />
        </>
      )}
    </FormSheet>
  );
}
