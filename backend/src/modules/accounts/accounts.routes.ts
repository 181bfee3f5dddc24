import { DATA_EXPORTS_PER_HOUR } from '@vadrouille/domain/accounts/limits';
import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { getProfile, updateProfile } from '../users/users.service';
import { deleteAccount } from './account-deletion.service';
import { createDataExport } from './data-export.service';

const tags = ['accounts'];

export const registerAccountRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.getProfile, {
    summary: 'Get my profile',
    tags,
    handler: ({ user }) => getProfile(dependencies, user),
  });

  registerRoute(server, ENDPOINTS.updateProfile, {
    summary: 'Change my profile',
    tags,
    handler: ({ body, user }) => updateProfile(dependencies, user, body),
  });

  registerRoute(server, ENDPOINTS.deleteAccount, {
    summary: 'Delete my account',
    description: 'Returns the profile as it was before the deletion.',
    tags,
    handler: async ({ user }) => {
      const profile = await getProfile(dependencies, user);
      await deleteAccount(dependencies, profile.id);
      return profile;
    },
  });

  registerRoute(server, ENDPOINTS.exportAccountData, {
    summary: 'Download my data and photos as a ZIP archive',
    tags,
    rateLimit: { maxCount: DATA_EXPORTS_PER_HOUR, windowS: 3600 },
    handler: async ({ user }, reply) => {
      const archive = await createDataExport(dependencies, user);
      return reply
        .type('application/zip')
        .header('Content-Disposition', 'attachment; filename="vadrouille-export.zip"')
        .send(archive);
    },
  });

  registerRoute(server, ENDPOINTS.getOperator, {
    summary: "Get the operator's details, for the terms, privacy and contact pages",
    tags,
    handler: () => dependencies.operator,
  });
};
