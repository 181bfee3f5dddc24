import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen('RepliesScreen', () => import('@/features/replies/RepliesScreen'));
