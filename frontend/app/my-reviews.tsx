import { createLazyScreen } from '@/shell/createLazyScreen';

export default createLazyScreen(
  'MyReviewsScreen',
  () => import('@/screens/my-reviews/MyReviewsScreen'),
);
