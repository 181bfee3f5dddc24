import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'OfflineMapsScreen',
  () => import('@/features/offline-maps/OfflineMapsScreen'),
);
