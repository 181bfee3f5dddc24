export { LegScreen as default } from '@/features/trips/LegScreen';
