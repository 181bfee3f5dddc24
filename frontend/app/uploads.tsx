export { UploadsScreen as default } from '@/screens/uploads/UploadsScreen';
