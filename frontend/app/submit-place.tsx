export { SubmitPlaceScreen as default } from '@/features/submissions/SubmitPlaceScreen';
