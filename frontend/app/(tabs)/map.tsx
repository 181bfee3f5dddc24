import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen('MapScreen', () => import('@/screens/map/MapScreen'));
