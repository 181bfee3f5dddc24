import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'NotificationSettingsScreen',
  () => import('@/features/notifications/NotificationScreens'),
);
