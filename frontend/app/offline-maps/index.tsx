import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'OfflineMapsScreen',
  () => import('@/screens/offline-maps/OfflineMapsScreen'),
);
