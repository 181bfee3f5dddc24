import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'ModerationScreen',
  () => import('@/screens/moderation/ModerationScreens'),
);
