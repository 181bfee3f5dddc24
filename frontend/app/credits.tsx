export { CreditsScreen as default } from '@/features/profile/CreditsScreen';
