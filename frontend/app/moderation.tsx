import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'ModerationScreen',
  () => import('@/features/moderation/ModerationScreens'),
);
