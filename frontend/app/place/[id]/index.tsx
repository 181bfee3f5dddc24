export { PlaceDetailScreen as default } from '@/screens/place-detail/PlaceDetailScreen';
