import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen('SignInScreen', () => import('@/features/auth/SignInScreen'));
