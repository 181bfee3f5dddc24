import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen('PrivacyScreen', () => import('@/features/legal/LegalScreens'));
