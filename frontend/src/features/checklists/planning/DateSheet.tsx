import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import { useParisDate } from '@/features/weather/useParisDate';

interface DateSheetProps {
  title: string;
  value: string | null;
  /** The picker's initial date when `value` is null or past. Defaults to today. */
  defaultDate?: string;
  /** Shortcuts, shown above the picker. */
  children: ReactNode;
  /** The sheet stays open until the caller unmounts it. */
  onSave: (date: string | null) => void;
  onClose: () => void;
}

export function DateSheet({
  title,
  value,
  defaultDate,
  children,
  onSave,
  onClose,
}: DateSheetProps): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const today = useParisDate();
  const [draft, setDraft] = useState<string | null>(
    value && value >= today ? value : (defaultDate ?? today),
  );
  const isValid = draft !== null && draft >= today;
  const footer = (
    <ButtonRow>
      {value !== null && (
        <Button
          variant="text"
          color="danger"
          label={t('date.clear')}
          onPress={() => onSave(null)}
        />
      )}
      <Button label={t('common:actions.save')} disabled={!isValid} onPress={() => onSave(draft)} />
    </ButtonRow>
  );
  return (
    <Sheet visible title={title} footer={footer} onClose={onClose}>
      {children}
      <DateField
        label={t('date.field')}
        value={draft}
        minDate={today}
        error={isValid ? undefined : t('date.invalid')}
        onChange={setDraft}
      />
    </Sheet>
  );
}
