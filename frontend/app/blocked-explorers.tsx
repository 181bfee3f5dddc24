import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'BlockedExplorersScreen',
  () => import('@/screens/blocked-explorers/BlockedExplorersScreen'),
);
