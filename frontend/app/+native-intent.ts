export { redirectFileUrl as redirectSystemPath } from '@/services/track-files/redirectFileUrl';
