export { LegScreen as default } from '@/screens/trip-leg/LegScreen';
