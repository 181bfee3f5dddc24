export { PlaceMapScreen as default } from '@/features/map/PlaceMapScreen';
