import type { FastifyInstance } from 'fastify';

import type { PhoneApps } from '../../infrastructure/server-dependencies';

/** Serves the files through which iOS and Android verify that the apps belong to this server. */
export function registerAppLinkRoutes(
  server: FastifyInstance,
  { iosAppId, androidPackage, androidFingerprints }: PhoneApps,
): void {
  const serveFile = (name: string, content: unknown): unknown =>
    server.get(
      `/.well-known/${name}`,
      { config: { access: 'visitor' }, schema: { hide: true } },
      async () => content,
    );
  if (iosAppId) {
    serveFile('apple-app-site-association', {
      applinks: {
        details: [
          {
            appIDs: [iosAppId],
            components: [{ '/': '/place/*' }, { '/': '/area/*' }, { '/': '/town/*' }],
          },
        ],
      },
    });
  }
  if (androidFingerprints) {
    serveFile('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidPackage,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
}
