import { MODERATION_SCREEN_ENDPOINTS } from '@vadrouille/domain/api/moderation-screen';
import {
  type Challenge,
  challengeChangesSchema,
  challengeInputSchema,
} from '@vadrouille/domain/challenges/challenge';
import { getDateEnd } from '@vadrouille/domain/challenges/schedule';
import { getSeasonalTheme } from '@vadrouille/domain/challenges/seasonal-themes';
import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipPicker } from '@/components/ui/ChipPicker';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useErrorText } from '@/i18n/useErrorText';
import { useFormatters } from '@/i18n/useFormatters';
import { getParisToday } from '@/services/getParisToday';
import { showToast } from '@/services/toasts';

import {
  convertToDraft,
  createEmptyDraft,
  getMonthFields,
  TEXT_FIELD_NAMES,
} from './challengeDraft';
import { useChallengeMutation } from './useChallengeMutation';

interface ChallengeSheetProps {
  /** Omit it to plan a challenge in one of `freeMonths`. */
  challenge?: Challenge;
  freeMonths?: string[];
  onClose: () => void;
}

export function ChallengeSheet({
  challenge,
  freeMonths = [],
  onClose,
}: ChallengeSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatMonth } = useFormatters();
  const { describeFields } = useErrorText();
  const [initialDraft] = useState(() =>
    challenge ? convertToDraft(challenge) : createEmptyDraft(freeMonths[0]),
  );
  const [draft, setDraft] = useState(initialDraft);
  const { id, month, lastDate } = draft;

  const mutation = useChallengeMutation((api) => {
    const endsAt = lastDate && getDateEnd(lastDate).toISOString();
    const isEndUnchanged = challenge && lastDate === initialDraft.lastDate;
    const values = isEndUnchanged ? draft : { ...draft, endsAt };
    return challenge
      ? api.sendRequest(MODERATION_SCREEN_ENDPOINTS.editChallenge, {
          params: { id },
          body: challengeChangesSchema.parse(values),
        })
      : api.sendRequest(MODERATION_SCREEN_ENDPOINTS.createChallenge, {
          body: challengeInputSchema.parse(values),
        });
  });
  const errors = describeFields(mutation.error);
  const seasonalTheme = getSeasonalTheme(month);
  const placeholders = {
    themeFr: seasonalTheme.fr,
    themeEn: seasonalTheme.en,
    rulesFr: '',
    rulesEn: '',
  };

  function finishEditing(): void {
    showToast({ message: t('editor.saved') });
    onClose();
  }

  return (
    <FormSheet
      title={t(challenge ? 'editor.edit' : 'editor.plan')}
      mutation={mutation}
      isDirty={draft !== initialDraft}
      onSubmit={() => mutation.mutate(undefined, { onSuccess: finishEditing })}
      onClose={onClose}
    >
      {!challenge && (
        <Field label={t('editor.month')}>
          <ChipPicker
            label={t('editor.month')}
            options={freeMonths.map((value) => ({
              value,
              label: capitalizeText(formatMonth(value)),
            }))}
            value={month}
            onSelect={(value) => setDraft({ ...draft, ...getMonthFields(value) })}
          />
        </Field>
      )}
      {challenge?.status !== 'closed' && (
        <DateField
          label={t('editor.lastDate')}
          value={lastDate}
          error={errors.endsAt}
          minDate={getParisToday()}
          onChange={(date) => setDraft({ ...draft, lastDate: date })}
        />
      )}
      {TEXT_FIELD_NAMES.map((name) => (
        <TextField
          key={name}
          label={t(`editor.${name}`)}
          multiline={name.startsWith('rules')}
          placeholder={placeholders[name]}
          value={draft[name]}
          error={errors[name]}
          onChangeText={(text) => setDraft({ ...draft, [name]: text })}
        />
      ))}
    </FormSheet>
  );
}
