import type { TrailWays } from '@vadrouille/domain/trails/trail-ways';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';

import { useStepTexts } from './useStepTexts';

/** One row, which opens the turn-by-turn description of a track. */
export function StepsRow({ ways }: { ways: TrailWays }): ReactElement {
  const { t } = useTranslation('trails');
  const { formatTrackDistance } = useFormatters();
  const steps = useStepTexts(ways);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon="signpost" label={t('steps.title')} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={t('steps.title')} onClose={() => setIsOpen(false)}>
        <View>
          {isOpen &&
            steps.map(({ icon, instruction, description, trackDistanceKm }, index) => (
              <ListRow
                key={index}
                icon={icon}
                label={instruction}
                value={formatTrackDistance(trackDistanceKm)}
                description={description}
              />
            ))}
        </View>
        <Text variant="caption" color="textSecondary">
          {t('steps.source')}
        </Text>
      </Sheet>
    </>
  );
}
