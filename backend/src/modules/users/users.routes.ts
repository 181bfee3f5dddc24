import { DATA_EXPORTS_PER_HOUR } from '@vadrouille/domain/accounts/limits';
import { profileSchema, userUpdateSchema } from '@vadrouille/domain/accounts/user';

import { getSignedInUser } from '../../http/access';
import type { RoutePlugin } from '../../server-dependencies';
import { deleteAccount } from './account-deletion.service';
import { createDataExport } from './data-export.service';
import { getProfile, updateProfile } from './users.service';

const tags = ['accounts'];

export const registerUserRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/me',
    {
      config: { access: 'account' },
      schema: { summary: 'Get my profile', tags, response: { 200: profileSchema } },
    },
    (request) => getProfile(dependencies, getSignedInUser(request)),
  );

  server.patch(
    '/me',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Change my profile',
        tags,
        body: userUpdateSchema,
        response: { 200: profileSchema },
      },
    },
    (request) => updateProfile(dependencies, getSignedInUser(request), request.body),
  );

  server.delete(
    '/me',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Delete my account',
        description: 'Returns the profile as it was before the deletion.',
        tags,
        response: { 200: profileSchema },
      },
    },
    async (request) => {
      const profile = await getProfile(dependencies, getSignedInUser(request));
      await deleteAccount(dependencies, profile.id);
      return profile;
    },
  );

  server.get(
    '/me/export',
    {
      config: { access: 'account', rateLimit: { maxCount: DATA_EXPORTS_PER_HOUR, windowS: 3600 } },
      schema: { summary: 'Download my data and photos as a ZIP archive', tags },
    },
    async (request, reply) => {
      const archive = await createDataExport(dependencies, getSignedInUser(request));
      return reply
        .type('application/zip')
        .header('Content-Disposition', 'attachment; filename="vadrouille-export.zip"')
        .send(archive);
    },
  );
};
