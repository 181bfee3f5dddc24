import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'NotificationSettingsScreen',
  () => import('@/screens/notifications/NotificationScreens'),
);
