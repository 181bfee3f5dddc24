import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { FormError } from './FormError';
import { Sheet } from './Sheet';
import { SheetConfirmation } from './SheetConfirmation';

interface FormSheetProps {
  title: string;
  submitLabel?: string;
  destructive?: boolean;
  mutation: { error: unknown; isPending: boolean };
  /** The fields whose own error is always in view. Any other error is noted above the button. */
  fieldNames?: readonly string[];
  /**
   * Closing is confirmed, and is ignored while `mutation` is pending: a failure needs the form.
   * The caller owns the values, since `children` unmount during the confirmation.
   */
  isDirty: boolean;
  /** Replaces the confirmation's default message, which is about typed text. */
  discardText?: { title: string; message: string };
  isSubmitDisabled?: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that saves a form. It is open while it is mounted and its screen has focus. */
export function FormSheet({
  title,
  submitLabel,
  destructive = false,
  mutation,
  fieldNames,
  isDirty,
  discardText,
  isSubmitDisabled,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isDiscarding, setIsDiscarding] = useState(false);

  function requestClose(): void {
    if (!isDirty) onClose();
    else if (!mutation.isPending) setIsDiscarding(true);
  }

  if (isDiscarding) {
    const confirmation = {
      ...t('discard', { returnObjects: true }),
      ...discardText,
      onConfirm: onClose,
    };
    return (
      <Sheet visible={isFocused} title={confirmation.title} onClose={() => setIsDiscarding(false)}>
        <SheetConfirmation confirmation={confirmation} onCancel={() => setIsDiscarding(false)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible={isFocused}
      title={title}
      onClose={requestClose}
      footer={
        <>
          <FormError error={mutation.error} fieldNames={fieldNames} />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={submitLabel ?? t('actions.save')}
            disabled={isSubmitDisabled}
            loading={mutation.isPending}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
