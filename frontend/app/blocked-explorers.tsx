import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'BlockedExplorersScreen',
  () => import('@/features/explorers/BlockedExplorersScreen'),
);
