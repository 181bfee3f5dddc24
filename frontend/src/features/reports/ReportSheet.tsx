import { useMutation } from '@tanstack/react-query';
import type { ReportInput } from '@vadrouille/domain/moderation/listing-report';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { OptionList } from '@/components/ui/OptionList';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useExplorerGate } from '@/features/auth/useExplorerGate';
import { useErrorText } from '@/i18n/useErrorText';
import { createUuid } from '@/services/createUuid';
import { showToast } from '@/services/toasts';

interface ReportSheetProps<Problem> {
  title: string;
  question: string;
  options: { value: Problem; label: string }[];
  inputSchema: z.ZodType<ReportInput<Problem>>;
  sendReport: (report: ReportInput<Problem>) => Promise<{ status: 'sent' | 'queued' }>;
  onClose: () => void;
}

/** Asks for a problem and a note, which go to the moderators. A visitor signs in on submit. */
export function ReportSheet<Problem extends string>({
  title,
  question,
  options,
  inputSchema,
  sendReport,
  onClose,
}: ReportSheetProps<Problem>): ReactElement {
  const { t } = useTranslation('reports');
  const { describeFields } = useErrorText();
  const runAsExplorer = useExplorerGate();
  const [problem, setProblem] = useState<Problem | null>(null);
  const [note, setNote] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  // Constant, so that sending again after a lost response is idempotent.
  const [id] = useState(createUuid);
  const mutation = useMutation({
    meta: { writeKind: 'report' },
    mutationFn: (report: ReportInput<Problem>) => sendReport(report),
    onSuccess: ({ status }) => {
      if (status === 'sent') showToast({ message: t('sent') });
    },
  });
  const validation = inputSchema.safeParse({ problem, note });
  const fieldErrors = describeFields((isSubmitted && validation.error) || mutation.error);
  const problemError = fieldErrors.problem && t('problemRequired');
  useAnnouncement(problemError);
  // The list collapses to the selection, which keeps the note above a small phone's keyboard.
  const listedOptions = options.filter(({ value }) => value === (problem ?? value));

  function submitReport(): void {
    setIsSubmitted(true);
    if (!validation.success) return;
    const report = { ...validation.data, id };
    runAsExplorer(() => mutation.mutate(report, { onSuccess: onClose }));
  }

  return (
    <FormSheet
      title={title}
      submitLabel={t('send')}
      mutation={mutation}
      fieldNames={['note']}
      isDirty={note.trim() !== ''}
      onSubmit={submitReport}
      onClose={onClose}
    >
      <Text aria-live="polite" color={problemError ? 'danger' : 'textSecondary'}>
        {problemError ?? question}
      </Text>
      <OptionList title={question} options={listedOptions} value={problem} onSelect={setProblem} />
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
