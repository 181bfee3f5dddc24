import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen('RepliesScreen', () => import('@/screens/replies/RepliesScreen'));
