import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'PhotoGalleryScreen',
  () => import('@/screens/photo-gallery/PhotoGalleryScreen'),
);
