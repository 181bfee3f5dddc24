import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'InboxScreen',
  () => import('@/features/notifications/NotificationScreens'),
);
