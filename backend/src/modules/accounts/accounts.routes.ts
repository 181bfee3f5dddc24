import { DATA_EXPORTS_PER_HOUR } from '@vadrouille/domain/accounts/limits';

import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { getProfile, updateProfile } from '../users/users.service';
import { deleteAccount } from './account-deletion.service';
import { createDataExport } from './data-export.service';

export const registerAccountRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'accounts', {
    getProfile: {
      summary: 'Get my profile',
      handler: ({ user }) => getProfile(dependencies, user),
    },
    updateProfile: {
      summary: 'Change my profile',
      handler: ({ body, user }) => updateProfile(dependencies, user, body),
    },
    deleteAccount: {
      summary: 'Delete my account',
      description: 'Returns the profile as it was before the deletion.',
      handler: async ({ user }) => {
        const profile = await getProfile(dependencies, user);
        await deleteAccount(dependencies, profile.id);
        return profile;
      },
    },
    exportAccountData: {
      summary: 'Download my data and photos as a ZIP archive',
      rateLimit: { maxCount: DATA_EXPORTS_PER_HOUR, windowS: 3600 },
      handler: async ({ user }, reply) => {
        const archive = await createDataExport(dependencies, user);
        return reply
          .type('application/zip')
          .header('Content-Disposition', 'attachment; filename="vadrouille-export.zip"')
          .send(archive);
      },
    },
    getOperator: {
      summary: "Get the operator's details, for the terms, privacy and contact pages",
      handler: () => dependencies.operator,
    },
  });
};
