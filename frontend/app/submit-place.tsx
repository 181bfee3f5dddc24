export { SubmitPlaceScreen as default } from '@/screens/submit-place/SubmitPlaceScreen';
