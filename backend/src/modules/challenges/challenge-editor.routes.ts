import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import {
  closeChallenge,
  createChallenge,
  deletePlannedChallenge,
  editChallenge,
  openChallenge,
} from './challenge-editor.service';
import { listChallenges } from './challenges.service';

const tags = ['moderation'];

export const registerChallengeEditorRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.listChallenges, {
    summary: 'List every challenge, latest first',
    tags,
    handler: ({ query }) => listChallenges(dependencies, {}, query),
  });

  registerRoute(server, ENDPOINTS.createChallenge, {
    summary: 'Plan the challenge of a month',
    tags,
    handler: ({ body }) => createChallenge(dependencies, body),
  });

  registerRoute(server, ENDPOINTS.editChallenge, {
    summary: 'Edit a challenge',
    tags,
    handler: ({ params, body }) => editChallenge(dependencies, params.id, body),
  });

  registerRoute(server, ENDPOINTS.deleteChallenge, {
    summary: 'Delete an upcoming challenge',
    tags,
    handler: ({ params }) => deletePlannedChallenge(dependencies, params.id),
  });

  registerRoute(server, ENDPOINTS.openChallenge, {
    summary: 'Open an upcoming challenge now',
    tags,
    handler: ({ params }) => openChallenge(dependencies, params.id),
  });

  registerRoute(server, ENDPOINTS.closeChallenge, {
    summary: 'Close an open challenge now and record its winner',
    tags,
    handler: ({ params }) => closeChallenge(dependencies, params.id),
  });
};
