// Creates every store at start-up, so that all are hydrated before the first screen renders. A
// store that only a route imports would be created, and read while empty, when that route opens.
import '@/features/auth/pendingCodeStore';
import '@/features/checklists/checklistsStore';
import '@/features/dangers/seenDangers';
import '@/features/navigation/session/navigationStorage';
import '@/features/notifications/presentNotifications';
import '@/features/places/favoritesStore';
import '@/features/recording/recordingStore';
import '@/features/search/recentSearchesStore';
import '@/features/submissions/draftsStore';
import '@/features/trips/tripsStore';
import '@/features/uploads/uploadsStore';
import '@/features/weather/weatherCache';
import '@/services/coverReplacements';
import '@/services/offline/recentRoutes';
import '@/services/offline/viewedTowns';
import '@/services/preferences';
import '@/services/regions/regionsStore';
import '@/services/session/session';
import '@/services/walks/drawingDrafts';
import '@/services/walks/walksStore';
