import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen('TripScreen', () => import('@/features/trips/TripScreen'));
