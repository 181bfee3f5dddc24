import { useMutation } from '@tanstack/react-query';
import type { FileTrack } from '@vadrouille/domain/track-files/track-document';
import { TRACK_FILE_MAX_BYTES, WALK_MAX_SEGMENT_COUNT } from '@vadrouille/domain/walks/limits';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toasts';
import { usePendingTrackFile } from '@/services/track-files/pendingTrackFile';
import { TrackFileError } from '@/services/track-files/TrackFileError';
import { getWalkHref } from '@/services/walks/walkNavigation';

import { importTracks, type OpenedFile, openTrackFile } from './importTrack';

interface TrackImport {
  isBusy: boolean;
  /** Set while the user has a choice to make. */
  file?: OpenedFile;
  errorText?: string;
  selectTracks: (file: OpenedFile, tracks: FileTrack[]) => void;
}

/** Reads each pending file. One with a single track is saved at once, and its page opens. */
export function useTrackImport(): TrackImport {
  const { t } = useTranslation(['openTrack', 'walks']);
  const { source } = usePendingTrackFile();
  const reading = useMutation({ mutationFn: openTrackFile, gcTime: 0 });
  const saving = useMutation({
    mutationFn: ({ file, tracks }: { file: OpenedFile; tracks: FileTrack[] }) =>
      importTracks(file, tracks, t('defaultName')),
    gcTime: 0,
  });

  function selectTracks(file: OpenedFile, tracks: FileTrack[]): void {
    saving.mutate(
      { file, tracks },
      {
        onSuccess: ({ id }) => {
          const count = file.invalidWaypointCount;
          if (count > 0) showToast({ message: t('invalidWaypoints', { count }) });
          router.replace(getWalkHref(id));
        },
      },
    );
  }

  useEffect(() => {
    if (!source || usePendingTrackFile.getState().source !== source) return;
    usePendingTrackFile.setState({ source: undefined });
    saving.reset();
    reading.mutate(source, {
      onSuccess: (file) => {
        if (file.tracks.length <= 1) selectTracks(file, file.tracks);
      },
    });
  });

  function describeError(error: Error): string {
    if (!(error instanceof TrackFileError)) {
      return t(saving.error ? 'walks:storageFailed' : 'errors.unreadable');
    }
    return t(`errors.${error.reason}`, {
      line: error.details.line,
      encoding: error.details.encoding,
      sizeMb: TRACK_FILE_MAX_BYTES / 1_000_000,
      partCount: WALK_MAX_SEGMENT_COUNT,
    });
  }

  const error = reading.error ?? saving.error;
  return {
    isBusy: Boolean(source) || reading.isPending || saving.isPending || saving.isSuccess,
    file: reading.data && reading.data.tracks.length > 1 ? reading.data : undefined,
    errorText: error ? describeError(error) : undefined,
    selectTracks,
  };
}
