// The AsyncStorage entries of version 0.2. Every later release must open them: do not edit.

const USER_ID = '11111111-1111-4111-8111-111111111111';
const TIME = '2027-01-01T10:00:00.000Z';
const BBOX = [6.1, 45.88, 6.16, 45.92];

const createId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

const placeReference = {
  id: createId(1),
  name: 'Plage de Conleau',
  category: 'beach',
  commune: 'Vannes',
};
const position = { lon: -2.7774, lat: 47.6287 };
const place = { ...placeReference, ...position, department: 'Morbihan', thumbnailUrl: null };
const placeFields = { placeId: place.id, placeName: place.name };

const UPLOAD_PAYLOADS = {
  challengeEntry: { photoId: createId(10), challengeId: createId(11), theme: 'Reflections' },
  danger: {
    placeName: place.name,
    report: {
      id: createId(12),
      placeId: place.id,
      type: 'other',
      note: 'Méduses',
      ...position,
      observedAt: TIME,
    },
  },
  listingReport: { ...placeFields, report: { id: createId(13), problem: 'closed', note: '' } },
  photo: { photoId: createId(14), ...placeFields },
  submission: {
    id: createId(15),
    name: 'Pointe des Émigrés',
    category: 'beach',
    ...position,
    description: '',
    photoIds: [createId(16)],
  },
  reply: { id: createId(17), reviewId: createId(18), placeName: place.name, text: 'Merci !' },
  review: { id: createId(19), place: placeReference, rating: 4, text: 'Calme', visitMonth: null },
  vote: { targetType: 'review', targetId: createId(18), kind: 'helpful', authorName: 'Sam' },
};

export const RELEASED_STATES = {
  account: {
    user: {
      id: USER_ID,
      email: 'camille@example.org',
      displayName: 'Camille',
      locale: 'en',
      role: 'explorer',
      acceptsTerms: true,
      isProfileComplete: true,
      suspensionReason: null,
      createdAt: TIME,
      submissionCount: 0,
      reviewCount: 0,
      photoCount: 0,
    },
  },
  checklists: {
    checklists: [
      {
        id: createId(2),
        title: 'Pique-nique',
        place,
        date: null,
        items: [{ id: createId(3), done: true, text: 'Tire-bouchon' }],
      },
    ],
  },
  favorites: { places: [place] },
  navigation: { isMuted: true, checkpoint: null },
  placeDangers: [{ placeId: place.id, dangers: [], savedAt: TIME }],
  preferences: { language: 'en', units: 'imperial', appearance: 'dark' },
  presentedNotifications: [createId(4)],
  recentRoutes: { entries: [{ id: createId(5), from: position, to: position, mode: 'walk' }] },
  regions: {
    regions: [
      {
        id: createId(6),
        name: 'Annecy',
        bbox: BBOX,
        directory: createId(7),
        sizeBytes: 12_000_000,
        downloadedAt: TIME,
        manifest: {
          formatVersion: 1,
          bbox: BBOX,
          scale: 2,
          minZoom: 4,
          maxZoom: 16,
          tileCount: 240,
          placeCount: 3,
          createdAt: TIME,
        },
      },
    ],
    downloads: [],
  },
  submissionDrafts: {
    [USER_ID]: {
      photoIds: [],
      name: 'Crique de Moréac',
      category: 'beach',
      coordinates: position,
      description: 'À marée basse.',
      refusal: null,
    },
  },
  trips: {
    trips: [{ id: createId(8), name: 'Golfe', stops: [{ place, date: null }], doneItemKeys: [] }],
  },
  uploads: Object.entries(UPLOAD_PAYLOADS).map(([kind, payload]) => ({
    id: kind,
    userId: USER_ID,
    kind,
    payload,
    createdAt: TIME,
    refusal: null,
  })),
  weather: {
    entries: [
      {
        place,
        fetchedAt: Date.parse(TIME),
        report: {
          days: [
            {
              date: '2027-01-01',
              minTemperatureC: 4,
              maxTemperatureC: 9,
              windKmh: 12,
              precipitationMm: 0,
              uvIndex: 1,
              condition: 'clear',
              isFavorable: false,
              source: 'climatology',
              sunrise: '2027-01-01T08:00:00.000Z',
              sunset: '2027-01-01T16:30:00.000Z',
            },
          ],
          elevationM: 0,
          isElevationEstimated: false,
          forecast: null,
        },
      },
    ],
  },
};

/** Returns the `storage` of `renderApp`. */
export function encodeReleasedStates(states, keySuffix = '') {
  return Object.fromEntries(
    Object.entries(states).map(([name, state]) => [
      `vadrouille.${name}${keySuffix}`,
      JSON.stringify({ version: name === 'checklists' ? 2 : 1, state }),
    ]),
  );
}
