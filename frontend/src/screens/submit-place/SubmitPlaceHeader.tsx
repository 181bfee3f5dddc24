import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { discardDraft, findDraft } from '@/features/submissions/draftsStore';
import { goBack } from '@/services/navigation';

/** Close asks what to do with the draft. Any other way of leaving the screen keeps it. */
export function SubmitPlaceHeader({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('submissions');
  const [isConfirming, setIsConfirming] = useState(false);

  function closeForm(): void {
    setIsConfirming(false);
    goBack();
  }

  function discardAndCloseForm(): void {
    discardDraft(userId);
    closeForm();
  }

  return (
    <>
      <ScreenHeader
        title={t('title')}
        onClose={() => (findDraft(userId) ? setIsConfirming(true) : closeForm())}
      />
      <Sheet visible={isConfirming} title={t('close.title')} onClose={() => setIsConfirming(false)}>
        <Text color="textSecondary">{t('close.message')}</Text>
        <Button label={t('close.keep')} onPress={closeForm} />
        <Button
          variant="text"
          color="danger"
          label={t('close.discard')}
          onPress={discardAndCloseForm}
        />
      </Sheet>
    </>
  );
}
