import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { AccountScreen } from '@/features/auth/AccountScreen';
import { UploadList } from '@/features/uploads/UploadList';
import { useUploads } from '@/features/uploads/uploadsStore';
import { usePagedQuery } from '@/services/api/usePagedQuery';

import { OwnPhotoCard } from './OwnPhotoCard';

function OwnPhotoList(): ReactElement {
  const { t } = useTranslation('photos');
  const query = usePagedQuery(CONTRIBUTION_ENDPOINTS.listOwnPhotos);
  const uploads = useUploads('photo').filter(
    ({ payload }) => !query.data?.some(({ id }) => id === payload.photoId),
  );
  const emptyState = (
    <EmptyState
      icon="photo-library"
      title={t('empty.title')}
      message={t('mine.emptyMessage')}
      action={{ label: t('mine.emptyAction'), onPress: () => router.navigate('/') }}
    />
  );
  return (
    <PagedList
      query={query}
      header={uploads.length > 0 ? <UploadList uploads={uploads} /> : undefined}
      emptyState={uploads.length > 0 ? null : emptyState}
      renderItem={(photo) => <OwnPhotoCard photo={photo} />}
    />
  );
}

export function MyPhotosScreen(): ReactElement {
  const { t } = useTranslation('photos');
  return (
    <AccountScreen title={t('mine.title')}>
      <OwnPhotoList />
    </AccountScreen>
  );
}
