import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import {
  closeChallenge,
  createChallenge,
  deletePlannedChallenge,
  editChallenge,
  openChallenge,
} from './challenge-editor.service';
import { listChallenges } from './challenges.service';

export const registerChallengeEditorRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'moderation', {
    listChallenges: {
      summary: 'List every challenge, latest first',
      handler: ({ query }) => listChallenges(dependencies, {}, query),
    },
    createChallenge: {
      summary: 'Plan the challenge of a month',
      handler: ({ body }) => createChallenge(dependencies, body),
    },
    editChallenge: {
      summary: 'Edit a challenge',
      handler: ({ params, body }) => editChallenge(dependencies, params.id, body),
    },
    deleteChallenge: {
      summary: 'Delete an upcoming challenge',
      handler: ({ params }) => deletePlannedChallenge(dependencies, params.id),
    },
    openChallenge: {
      summary: 'Open an upcoming challenge now',
      handler: ({ params }) => openChallenge(dependencies, params.id),
    },
    closeChallenge: {
      summary: 'Close an open challenge now and record its winner',
      handler: ({ params }) => closeChallenge(dependencies, params.id),
    },
  });
};
