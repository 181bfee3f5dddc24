import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'OwnDecisionsScreen',
  () => import('@/features/moderation/ModerationScreens'),
);
