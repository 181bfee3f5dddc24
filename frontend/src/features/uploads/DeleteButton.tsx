import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';

interface DeleteButtonProps {
  label?: string;
  isIconOnly?: boolean;
  /** The confirmation's title and message. */
  title: string;
  message: string;
  loading?: boolean;
  disabled?: boolean;
  onConfirm: () => void;
}

export function DeleteButton({
  label,
  isIconOnly = false,
  loading,
  disabled,
  onConfirm,
  ...dialogProps
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const actionLabel = label ?? t('actions.delete');
  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon="delete-outline"
          color="textSecondary"
          label={actionLabel}
          aria-busy={loading}
          disabled={disabled || loading}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button
          variant="text"
          color="danger"
          icon="delete-outline"
          label={actionLabel}
          loading={loading}
          disabled={disabled}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          {...dialogProps}
          visible
          destructive
          confirmLabel={actionLabel}
          onConfirm={() => {
            setIsConfirming(false);
            onConfirm();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
