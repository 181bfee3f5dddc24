import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen('AreaScreen');
