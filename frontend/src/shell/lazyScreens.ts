// Every screen but Explore. They form one chunk, because Metro loads at start-up any module that two
// lazy chunks share.
import { addMessages } from '@/i18n/i18n';
import { lazyMessages } from '@/i18n/lazyMessages';

export { AreaMapScreen } from '@/screens/area/AreaMapScreen';
export { AreaPlacesScreen } from '@/screens/area/AreaPlacesScreen';
export { AreaScreen } from '@/screens/area/AreaScreen';
export { SignInScreen } from '@/features/auth/SignInScreen';
export { ContactScreen, PrivacyScreen, TermsScreen } from '@/features/legal/LegalScreens';
export { BlockedExplorersScreen } from '@/screens/blocked-explorers/BlockedExplorersScreen';
export { ChallengeScreen } from '@/screens/community/ChallengeScreen';
export { CommunityScreen } from '@/screens/community/CommunityScreen';
export { PastWinnersScreen } from '@/screens/community/PastWinnersScreen';
export { CreditsScreen } from '@/screens/credits/CreditsScreen';
export { DeleteAccountScreen } from '@/screens/delete-account/DeleteAccountScreen';
export { DirectionsScreen } from '@/screens/directions/DirectionsScreen';
export { DrawWalkScreen } from '@/screens/draw-walk/DrawWalkScreen';
export { ExplorerScreen } from '@/screens/explorer/ExplorerScreen';
export { LoopsScreen } from '@/screens/loops/LoopsScreen';
export { MapScreen } from '@/screens/map/MapScreen';
export { ModerationScreen, OwnDecisionsScreen } from '@/screens/moderation/ModerationScreens';
export { MyPhotosScreen } from '@/screens/my-photos/MyPhotosScreen';
export { MyReviewsScreen } from '@/screens/my-reviews/MyReviewsScreen';
export { MySubmissionsScreen } from '@/screens/my-submissions/MySubmissionsScreen';
export { NavigationScreen } from '@/screens/navigation/NavigationScreen';
export {
  InboxScreen,
  NotificationSettingsScreen,
} from '@/screens/notifications/NotificationScreens';
export { NewRegionScreen } from '@/screens/offline-maps/NewRegionScreen';
export { OfflineMapsScreen } from '@/screens/offline-maps/OfflineMapsScreen';
export { OpenTrackScreen } from '@/screens/open-track/OpenTrackScreen';
export { PhotoGalleryScreen } from '@/screens/photo-gallery/PhotoGalleryScreen';
export { PlaceDetailScreen } from '@/screens/place-detail/PlaceDetailScreen';
export { PlaceMapScreen } from '@/screens/place-map/PlaceMapScreen';
export { PlanScreen } from '@/screens/plan/PlanScreen';
export { ProfileScreen } from '@/screens/profile/ProfileScreen';
export { RecordScreen } from '@/screens/recording/RecordScreen';
export { RepliesScreen } from '@/screens/replies/RepliesScreen';
export { SubmitPlaceScreen } from '@/screens/submit-place/SubmitPlaceScreen';
export { LegScreen } from '@/screens/trip-leg/LegScreen';
export { TripScreen } from '@/screens/trip/TripScreen';
export { UploadsScreen } from '@/screens/uploads/UploadsScreen';
export { WalkScreen } from '@/screens/walk/WalkScreen';
export { WalkHistoryScreen } from '@/screens/walk-history/WalkHistoryScreen';
export { WalkSummaryScreen } from '@/screens/walk-summary/WalkSummaryScreen';
export { readWalkReply } from '@/services/walks/walkReplies';

addMessages(lazyMessages);
