import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement, ReactNode } from 'react';

import { FavoriteButton } from '@/features/places/FavoriteButton';

import { HeroLayout } from './HeroLayout';
import { PlaceActionBar } from './PlaceActionBar';
import { ShareButton } from './ShareButton';

interface PlaceLayoutProps {
  place: PlaceSummary | undefined;
  hero: ReactNode;
  children: ReactNode;
}

export function PlaceLayout({ place, ...layoutProps }: PlaceLayoutProps): ReactElement {
  return (
    <HeroLayout
      {...layoutProps}
      title={place?.name}
      renderActions={(variant) =>
        place && (
          <>
            <ShareButton title={place.name} path={`/place/${place.id}`} variant={variant} />
            <FavoriteButton place={place} variant={variant} />
          </>
        )
      }
      footer={place && <PlaceActionBar place={place} />}
    />
  );
}
