import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'MyPhotosScreen',
  () => import('@/screens/my-photos/MyPhotosScreen'),
);
