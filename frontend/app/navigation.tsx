export { NavigationScreen as default } from '@/screens/navigation/NavigationScreen';
