import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import type { PhotoWithPlace } from '@vadrouille/domain/photos/photo';
import { type ReactElement, useState } from 'react';

import { EditSheet } from './EditSheet';
import { PlaceSearchField } from './PlaceSearchField';

interface PhotoEditSheetProps {
  photo: PhotoWithPlace;
  onClose: () => void;
}

export function PhotoEditSheet({ photo, onClose }: PhotoEditSheetProps): ReactElement {
  const [selectedPlace, setSelectedPlace] = useState<PlaceReference>(photo.place);
  return (
    <EditSheet
      targetType="photo"
      targetId={photo.id}
      initialValues={{ placeId: photo.placeId }}
      onClose={onClose}
      renderFields={({ errors, changeValues }) => (
        <PlaceSearchField
          value={selectedPlace}
          error={errors.placeId}
          onChange={(place) => {
            setSelectedPlace(place);
            changeValues({ placeId: place.id });
          }}
        />
      )}
    />
  );
}
