export { MySubmissionsScreen as default } from '@/screens/my-submissions/MySubmissionsScreen';
