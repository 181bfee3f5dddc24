import { useMutation } from '@tanstack/react-query';
import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Text } from '@/components/ui/Text';
import { useApi } from '@/services/api/useApi';
import { showToast } from '@/services/toasts';

/** Asks for a confirmation in place, since it can be inside a sheet. */
export function ResolveButton({ dangerId }: { dangerId: string }): ReactElement {
  const { t } = useTranslation(['dangers', 'common']);
  const api = useApi();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation({
    meta: { writeKind: 'danger' },
    mutationFn: () =>
      api.sendRequest(CONTRIBUTION_ENDPOINTS.resolveDanger, { params: { id: dangerId } }),
    onSuccess: () => showToast({ message: t('resolved') }),
  });

  return (
    <>
      {isConfirming && (
        <>
          <Text role="alert">{t('resolveQuestion')}</Text>
          <FormError error={mutation.error} />
          <Button
            label={t('resolveConfirmation')}
            loading={mutation.isPending}
            onPress={() => mutation.mutate()}
          />
        </>
      )}
      {/* One button for both states, so that it keeps the keyboard focus. */}
      <Button
        variant={isConfirming ? 'text' : 'secondary'}
        label={t(isConfirming ? 'common:actions.cancel' : 'resolve')}
        onPress={() => setIsConfirming(!isConfirming)}
      />
    </>
  );
}
