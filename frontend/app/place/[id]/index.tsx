export { PlaceDetailScreen as default } from '@/features/place-detail/PlaceDetailScreen';
