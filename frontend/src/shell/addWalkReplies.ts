import type { ApiClient, UntypedSender } from '@/services/api/apiClient';
import { findWalk } from '@/services/walks/walksStore';

/** Returns a client that answers on the device when a place's id is that of a private walk. */
export function addWalkReplies(api: ApiClient): ApiClient {
  const sendRequest: UntypedSender = async (endpoint, request = {}) => {
    const { id = '' }: { id?: string } = request.params ?? {};
    const walk = endpoint.path.startsWith('/places/:id') && findWalk(id);
    if (!walk) return (api.sendRequest as UntypedSender)(endpoint, request);
    const { readWalkReply } = await import('./lazyScreens');
    return readWalkReply(api, walk, endpoint, request);
  };
  return { ...api, sendRequest: sendRequest as ApiClient['sendRequest'] };
}
