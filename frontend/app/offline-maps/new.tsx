export { NewRegionScreen as default } from '@/features/offline-maps/NewRegionScreen';
