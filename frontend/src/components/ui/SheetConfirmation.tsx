import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to `danger`. */
  confirmVariant?: 'primary' | 'danger';
  onConfirm: () => void;
}

interface SheetConfirmationProps {
  confirmation: Confirmation;
  onCancel: () => void;
}

/** Replaces the content of an open sheet, since iOS does not reliably dismiss two modals at once. */
export function SheetConfirmation({
  confirmation,
  onCancel,
}: SheetConfirmationProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(confirmation.title);
  return (
    <>
      <Text role="alert" color="textSecondary">
        {confirmation.message}
      </Text>
      <Button
        label={confirmation.confirmLabel}
        variant={confirmation.confirmVariant ?? 'danger'}
        onPress={confirmation.onConfirm}
      />
      <Button label={t('actions.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}
