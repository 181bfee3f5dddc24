import { findLicenseUrl } from '@vadrouille/domain/catalogue/license-url';
import type { UploadedPhoto } from '@vadrouille/domain/photos/photo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalLink } from '@/components/ui/ExternalLink';
import { LicenseLinks } from '@/components/ui/LicenseLinks';
import { Text } from '@/components/ui/Text';
import { AuthorLink } from '@/features/explorers/AuthorLink';
import { VoteButtons } from '@/features/votes/VoteButtons';
import { useFormatters } from '@/i18n/useFormatters';

import { formatPhotoCredit } from './formatPhotoCredit';

interface PhotoFooterProps {
  photo: UploadedPhoto;
  isVotingClosed?: boolean;
}

/** The author and the votes of the gallery's photo in view. */
export function PhotoFooter({ photo, isVotingClosed }: PhotoFooterProps): ReactElement {
  const { t } = useTranslation(['votes', 'community']);
  const { formatDate } = useFormatters();
  const { credit, author, createdAt } = photo;
  const name = author?.displayName ?? t('community:unnamedAuthor');
  return (
    <>
      {credit ? (
        <LicenseLinks names={[credit.license]} color="onScrim">
          <ExternalLink
            url={credit.sourceUrl}
            label={findLicenseUrl(credit.license) ? credit.author : formatPhotoCredit(credit)}
            color="onScrim"
          />
        </LicenseLinks>
      ) : (
        <AuthorLink author={author}>
          <Text variant="label" color="onScrim">
            {t('byline.photo', { name })}
          </Text>
          <Text variant="caption" color="onScrim">
            {formatDate(createdAt)}
          </Text>
        </AuthorLink>
      )}
      <VoteButtons isOnImage targetType="photo" content={photo} isVotingClosed={isVotingClosed} />
    </>
  );
}
