import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'ChallengeScreen',
  () => import('@/screens/community/communityScreens'),
);
