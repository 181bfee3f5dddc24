export { OfflineMapsScreen as default } from '@/features/offline-maps/OfflineMapsScreen';
