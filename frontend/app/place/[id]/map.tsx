export { PlaceMapScreen as default } from '@/screens/place-map/PlaceMapScreen';
