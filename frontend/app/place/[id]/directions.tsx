export { DirectionsScreen as default } from '@/features/directions/DirectionsScreen';
