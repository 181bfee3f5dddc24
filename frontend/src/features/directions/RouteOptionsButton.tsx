import { ROUTE_AVOIDANCES, type RouteAvoidance } from '@vadrouille/domain/routing/route';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIconButton } from '@/components/ui/BadgedIconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { updatePreferences, usePreferences } from '@/services/preferences';

/** Opens the choice of what every route avoids. */
export function RouteOptionsButton(): ReactElement {
  const { t } = useTranslation('directions');
  const { routeAvoidances = [] } = usePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function setAvoidance(changedKind: RouteAvoidance, isAvoided: boolean): void {
    updatePreferences({
      routeAvoidances: ROUTE_AVOIDANCES.filter((kind) =>
        kind === changedKind ? isAvoided : routeAvoidances.includes(kind),
      ),
    });
  }

  const labels = [t('options.title'), ...routeAvoidances.map((kind) => t(`options.${kind}`))];
  return (
    <>
      <BadgedIconButton
        icon="tune"
        label={labels.join(', ')}
        count={routeAvoidances.length}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet visible title={t('options.title')} onClose={() => setIsSheetOpen(false)}>
          {ROUTE_AVOIDANCES.map((kind) => (
            <Switch
              key={kind}
              label={t(`options.${kind}`)}
              value={routeAvoidances.includes(kind)}
              onValueChange={(isAvoided) => setAvoidance(kind, isAvoided)}
            />
          ))}
          <Text variant="caption" color="textSecondary">
            {t('options.hint')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
