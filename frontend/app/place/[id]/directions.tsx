export { DirectionsScreen as default } from '@/screens/directions/DirectionsScreen';
