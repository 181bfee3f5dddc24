import { computeOwnDurationMin, computePaceRatio } from '@vadrouille/domain/recording/own-pace';
import type { Trail } from '@vadrouille/domain/trails/trail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { useWalks } from '@/services/walks/walksStore';

/** Renders nothing until enough walks are recorded. */
export function OwnPaceLine({ trail }: { trail: Trail }): ReactElement | null {
  const { t } = useTranslation('recording');
  const { formatDuration } = useFormatters();
  const paceRatio = computePaceRatio(useWalks());
  const durationMin = paceRatio === null ? null : computeOwnDurationMin(trail, paceRatio);
  if (durationMin === null) return null;
  return (
    <Text variant="label" color="accentText" align="center">
      {t('ownPace', { duration: formatDuration(durationMin) })}
    </Text>
  );
}
