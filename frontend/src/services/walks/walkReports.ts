import { WALK_ENDPOINTS } from '@vadrouille/domain/api/walks';
import { MINUTE_MS } from '@vadrouille/domain/units/durations';
import { limitPointCount } from '@vadrouille/domain/walks/limit-point-count';
import { summarizeTrail } from '@vadrouille/domain/walks/summarize-walk';
import { type TrackReport, trackReportSchema } from '@vadrouille/domain/walks/track-report';
import { z } from 'zod';

import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/ApiError';
import { readTextFile, writeTextFile } from '../files/textFiles';
import { requestWithFallback } from '../offline/requestWithFallback';
import { decodeStoredState, encodeStoredState } from '../storage/storedState';
import { findWalk, updateWalk } from './walksStore';
import { getWalkReportPath, readWalk } from './walkStorage';

/** Under the interval at which a page asks for its bulletins again. */
const REPORT_TTL_MS = 10 * MINUTE_MS;

const savedReportSchema = z.object({ receivedAt: z.number(), report: trackReportSchema });
type SavedReport = z.infer<typeof savedReportSchema>;
const REPORT_FORMAT = { version: 1, schema: savedReportSchema };

/** The sections of a page ask at the same time, and share one read or request. */
const pendingReads = new Map<string, Promise<SavedReport | null>>();
const pendingRequests = new Map<string, Promise<SavedReport>>();

function sharePending<Result>(
  pending: Map<string, Promise<Result>>,
  walkId: string,
  startTask: () => Promise<Result>,
): Promise<Result> {
  const task = pending.get(walkId) ?? startTask().finally(() => pending.delete(walkId));
  pending.set(walkId, task);
  return task;
}

export function isReportFresh({ receivedAt }: SavedReport): boolean {
  return Math.abs(Date.now() - receivedAt) < REPORT_TTL_MS;
}

/** Returns null without a readable report, since the server can compute it again. */
export function readSavedReport(walkId: string): Promise<SavedReport | null> {
  return sharePending(pendingReads, walkId, async () => {
    const text = await readTextFile(getWalkReportPath(walkId)).catch(() => null);
    const result = decodeStoredState(text ?? '', REPORT_FORMAT);
    return result.status === 'valid' ? result.state : null;
  });
}

/** A reply has no ways while the routing engine is busy. */
function keepKnownWays(report: TrackReport, previous: TrackReport | undefined): TrackReport {
  if (report.status !== 'covered' || previous?.status !== 'covered') return report;
  return previous.trail.ways && !report.trail.ways ? { ...report, trail: previous.trail } : report;
}

async function requestReport(
  api: ApiClient,
  walkId: string,
  previous: TrackReport | undefined,
): Promise<SavedReport> {
  const walk = await readWalk(walkId);
  if (!walk?.trail) {
    throw new ApiError(`Walk ${walkId} has no track`, { status: 404, code: 'not_found' });
  }
  const { track, toleranceM, hasModelElevation } = walk;
  const reply = await api.sendRequest(WALK_ENDPOINTS.computeTrackReport, {
    body: { track: limitPointCount(track), toleranceM, hasModelElevation },
    isUpload: true,
  });
  const report = keepKnownWays(reply, previous);
  const savedReport = { receivedAt: Date.now(), report };
  const summary = findWalk(walkId);
  if (!summary) return savedReport;
  // The track can have been edited during the request.
  if (summary.updatedAt !== walk.updatedAt) return requestReport(api, walkId, undefined);
  if (report.status === 'covered') {
    const trail = summarizeTrail({ ...report.trail, placeId: walkId });
    updateWalk(walkId, { trail, updatedAt: summary.updatedAt });
  }
  const text = encodeStoredState(savedReport, REPORT_FORMAT);
  // On a full disk the report is still shown, and is requested again the next time.
  await writeTextFile(getWalkReportPath(walkId), text).catch(() => undefined);
  return savedReport;
}

/** Returns a recent report, or the last one received when the request fails. */
export async function loadWalkReport(api: ApiClient, walkId: string): Promise<SavedReport> {
  const savedReport = await readSavedReport(walkId);
  if (savedReport && isReportFresh(savedReport)) return savedReport;
  return requestWithFallback(api, {
    sendRequest: () =>
      sharePending(pendingRequests, walkId, () => requestReport(api, walkId, savedReport?.report)),
    readFallback: async () => savedReport,
  }).catch((error: unknown) => savedReport ?? Promise.reject(error));
}
