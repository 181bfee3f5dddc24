export { MySubmissionsScreen as default } from '@/features/submissions/MySubmissionsScreen';
