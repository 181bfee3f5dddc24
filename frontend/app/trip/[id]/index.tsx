export { TripScreen as default } from '@/features/trips/TripScreen';
