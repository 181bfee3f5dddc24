import type { IconName } from '@/theme/icons';

/** One button of the action bar. */
export interface PlaceAction {
  id: string;
  label: string;
  icon: IconName;
  onPress: () => void;
}
