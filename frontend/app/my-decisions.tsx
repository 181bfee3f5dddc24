import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'OwnDecisionsScreen',
  () => import('@/screens/moderation/ModerationScreens'),
);
