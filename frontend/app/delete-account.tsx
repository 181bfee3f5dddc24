import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'DeleteAccountScreen',
  () => import('@/screens/delete-account/DeleteAccountScreen'),
);
