import type { TrailDifficulty } from '@vadrouille/domain/trails/trail-attributes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/theme/colors';

const DIFFICULTY_TONES: Record<TrailDifficulty, Tone> = {
  easy: 'success',
  moderate: 'info',
  hard: 'warning',
  expert: 'danger',
};

export function DifficultyBadge({ difficulty }: { difficulty: TrailDifficulty }): ReactElement {
  const { t } = useTranslation('trails');
  return <Badge label={t(`difficulty.${difficulty}`)} tone={DIFFICULTY_TONES[difficulty]} />;
}
