import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'ExplorerScreen',
  () => import('@/screens/explorer/ExplorerScreen'),
);
