// One lazy chunk on the web: code that two chunks share would be downloaded at startup.
export { ChallengeScreen } from './ChallengeScreen';
export { PastWinnersScreen } from './PastWinnersScreen';

export { CommunityScreen } from './CommunityScreen';
