import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'ExplorerScreen',
  () => import('@/features/explorers/ExplorerScreen'),
);
