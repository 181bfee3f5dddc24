import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen('TermsScreen', () => import('@/features/legal/LegalScreens'));
