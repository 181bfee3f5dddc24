import type { ServerDependencies } from '@vadrouille/backend/infrastructure/server-dependencies';
import { castVote } from '@vadrouille/backend/modules/contributions/votes.service';
import { uploadPhoto } from '@vadrouille/backend/modules/photos/photo-upload.service';
import { createReply } from '@vadrouille/backend/modules/reviews/replies.service';
import { createReview } from '@vadrouille/backend/modules/reviews/reviews.service';
import { checkSubmission } from '@vadrouille/backend/modules/submissions/submission-check.jobs';
import { submitPlace } from '@vadrouille/backend/modules/submissions/submission-creation.service';
import type { UserRow } from '@vadrouille/backend/modules/users/users.tables';
import type { PlaceFields } from '@vadrouille/domain/submissions/submission';

import { FakeSubmissionChecker } from '../fakes/fake-submission-checker';
import { TEST_LOGINS } from '../test-logins';
import { drawLandscape } from './draw-landscape';

/** `drawLandscape` draws mountains, so its pictures go to places at or above this elevation. */
const MOUNTAIN_MIN_ELEVATION_M = 1000;

/** One entry for each of the most popular places. Each explorer writes in their own language. */
const REVIEW_TEXTS = [
  {
    fr: 'Magnifique dès l’ouverture, avant l’arrivée des groupes. Prévoyez deux bonnes heures.',
    en: 'Busy, but worth every minute. The light is at its best at the end of the day.',
  },
  {
    fr: 'Une très belle sortie en famille. Les enfants en parlent encore.',
    en: 'We came out of season and had it almost to ourselves. Wear good shoes.',
  },
  {
    fr: 'À voir au moins une fois. Mieux vaut venir en semaine.',
    en: 'Even better than the pictures. Parking is tricky, so come early.',
  },
];

const REPLY_TEXTS = {
  fr: 'Merci pour le conseil. Est-ce faisable avec une poussette\u00A0?',
  en: 'Thanks for the tip. Was it easy to park nearby?',
};

const PUBLISHED_PLACE: PlaceFields = {
  name: 'Pointe de Moréac',
  category: 'viewpoint',
  lat: 47.6255,
  lon: -2.7835,
  description: 'Un banc sous les pins, face aux bateaux qui remontent vers Vannes à marée haute.',
};

const FLAGGED_PLACE: PlaceFields = {
  name: 'Crique des Pins',
  category: 'beach',
  lat: 47.6282,
  lon: -2.7775,
  description: 'A sheltered strip of sand behind the pines, quiet even in August.',
};

async function submitSamplePlace(
  dependencies: ServerDependencies,
  user: UserRow,
  place: PlaceFields,
): Promise<void> {
  const photo = await uploadPhoto(dependencies, user.id, { file: await drawLandscape(place.name) });
  const { id } = await submitPlace(dependencies, user, { ...place, photoIds: [photo.id] });
  await checkSubmission(dependencies, id);
}

async function seedReviewsAndPhotos(
  dependencies: ServerDependencies,
  author: UserRow,
  voter: UserRow,
): Promise<void> {
  const placesQuery = dependencies.database
    .selectFrom('places')
    .select('id')
    .where('status', '=', 'published')
    .orderBy('notability', 'desc')
    .orderBy('id')
    .limit(REVIEW_TEXTS.length);
  const mountainPlaces = await placesQuery
    .where('elevationM', '>=', MOUNTAIN_MIN_ELEVATION_M)
    .execute();
  for (const [index, { id: placeId }] of mountainPlaces.entries()) {
    const file = await drawLandscape(`${author.email} ${index}`);
    await uploadPhoto(dependencies, author.id, { placeId, file });
  }
  const popularPlaces = await placesQuery.execute();
  for (const [index, { id: placeId }] of popularPlaces.entries()) {
    const { id: targetId } = await createReview(dependencies, author.id, placeId, {
      rating: author.locale === 'en' && index !== 1 ? 4 : 5,
      text: REVIEW_TEXTS[index]?.[author.locale] ?? '',
      visitMonth: `${dependencies.clock.getNow().getFullYear() - 1}-0${4 + index}`,
    });
    if (index > 0) continue;
    await castVote(dependencies, voter.id, { targetType: 'review', targetId, kind: 'helpful' });
    await createReply(dependencies, voter.id, targetId, { text: REPLY_TEXTS[voter.locale] });
  }
}

/** Adds contributions by the test logins, unless the database already contains a submission. */
export async function seedContributions(serverDependencies: ServerDependencies): Promise<void> {
  const submissionChecker = new FakeSubmissionChecker();
  const dependencies = { ...serverDependencies, submissionChecker };
  const { database } = dependencies;
  if (await database.selectFrom('submissions').select('placeId').limit(1).executeTakeFirst())
    return;

  const getUser = ({ email }: { email: string }): Promise<UserRow> =>
    database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirstOrThrow();
  const frenchExplorer = await getUser(TEST_LOGINS[0]);
  const englishExplorer = await getUser(TEST_LOGINS[1]);

  await submitSamplePlace(dependencies, frenchExplorer, PUBLISHED_PLACE);
  await seedReviewsAndPhotos(dependencies, frenchExplorer, englishExplorer);
  await seedReviewsAndPhotos(dependencies, englishExplorer, frenchExplorer);
  submissionChecker.setVerdict('review', ['possible_duplicate']);
  await submitSamplePlace(dependencies, englishExplorer, FLAGGED_PLACE);
}
