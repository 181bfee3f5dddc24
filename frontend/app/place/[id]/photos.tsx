export { PhotoGalleryScreen as default } from '@/features/photos/PhotoGalleryScreen';
