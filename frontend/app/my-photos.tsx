import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen('MyPhotosScreen', () => import('@/features/photos/MyPhotosScreen'));
