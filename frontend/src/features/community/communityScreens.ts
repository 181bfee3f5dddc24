// One lazy chunk on the web: code that two chunks share would be downloaded at startup.
export { ChallengeScreen } from '@/features/challenges/ChallengeScreen';
export { PastWinnersScreen } from '@/features/challenges/PastWinnersScreen';

export { CommunityScreen } from './CommunityScreen';
