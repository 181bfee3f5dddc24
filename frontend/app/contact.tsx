import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen('ContactScreen', () => import('@/features/legal/LegalScreens'));
