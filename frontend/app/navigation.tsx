export { NavigationScreen as default } from '@/features/navigation/NavigationScreen';
