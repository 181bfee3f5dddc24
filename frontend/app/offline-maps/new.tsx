import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'NewRegionScreen',
  () => import('@/screens/offline-maps/NewRegionScreen'),
);
