import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'NewRegionScreen',
  () => import('@/features/offline-maps/NewRegionScreen'),
);
