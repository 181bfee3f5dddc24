import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

interface DeleteButtonProps {
  label?: string;
  /** The confirmation's title and message. */
  title: string;
  message: string;
  loading?: boolean;
  disabled?: boolean;
  onConfirm: () => void;
}

export function DeleteButton({
  label,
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
      <Button
        variant="text"
        color="danger"
        icon="delete-outline"
        label={actionLabel}
        loading={loading}
        disabled={disabled}
        style={styles.button}
        onPress={() => setIsConfirming(true)}
      />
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

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end' } });
