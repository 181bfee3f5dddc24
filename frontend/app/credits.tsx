import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen('CreditsScreen', () => import('@/features/profile/CreditsScreen'));
