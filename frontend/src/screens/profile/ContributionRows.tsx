import type { Profile } from '@vadrouille/domain/accounts/user';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { openPublicProfile } from '@/features/explorers/AuthorLink';
import { MySubmissionsRow } from '@/features/submissions/MySubmissionsRow';
import { useOpenSubmitPlace } from '@/features/submissions/useOpenSubmitPlace';
import { UploadsRow } from '@/features/uploads/UploadsRow';
import { useUploads } from '@/features/uploads/uploadsStore';

/** The lists of a signed-in user. */
export function ContributionRows({ user }: { user: Profile }): ReactElement {
  const { t } = useTranslation(['decisions', 'explorers', 'photos', 'reviews', 'submissions']);
  const openSubmitPlace = useOpenSubmitPlace();
  const uploads = useUploads();
  return (
    <ListGroup>
      {uploads.length > 0 && <UploadsRow uploads={uploads} />}
      <ListRow icon="add-location-alt" label={t('submissions:title')} onPress={openSubmitPlace} />
      {user.isProfileComplete && (
        <ListRow
          icon="badge"
          label={t('explorers:ownProfile')}
          onPress={() => openPublicProfile(user.id)}
        />
      )}
      <MySubmissionsRow />
      <ListRow
        icon="rate-review"
        label={t('reviews:own.title')}
        onPress={() => router.push('/my-reviews')}
      />
      <ListRow
        icon="photo-library"
        label={t('photos:mine.title')}
        onPress={() => router.push('/my-photos')}
      />
      <ListRow icon="gavel" label={t('ownTitle')} onPress={() => router.push('/my-decisions')} />
    </ListGroup>
  );
}
