export { UploadsScreen as default } from '@/features/uploads/UploadsScreen';
