import type { ReactNode } from 'react';

import type { IconName } from '@/theme/icons';

/** One button of the action bar. */
export interface PlaceAction {
  id: string;
  label: string;
  icon: IconName;
  onPress: () => void;
  /** The sheet that `onPress` opens. */
  overlay?: ReactNode;
}
