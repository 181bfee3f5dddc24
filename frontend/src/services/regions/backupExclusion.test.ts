import { execFileSync } from 'node:child_process';
import path from 'node:path';

import withRegionBackupExclusion from '../../../plugins/withRegionBackupExclusion';
import { getRegionsRoot } from './nativePaths';

function readTemplateAppDelegate() {
  const archivePath = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');
  const entryPath = 'package/ios/HelloWorld/AppDelegate.swift';
  return execFileSync('tar', ['-xzOf', archivePath, entryPath], { encoding: 'utf8' });
}

async function applyPlugin(contents) {
  const config = withRegionBackupExclusion({ name: 'App', slug: 'app' });
  const modConfig = { ...config, modRequest: {}, modResults: { contents } };
  return (await config.mods.ios.appDelegate(modConfig)).modResults.contents;
}

it("excludes the regions from backups at launch, once, in Expo's app delegate", async () => {
  const contents = await applyPlugin(readTemplateAppDelegate());

  expect(contents).toContain(`appendingPathComponent("${getRegionsRoot().name}"`);
  expect(contents).toMatch(
    /isExcludedFromBackup = true[^}]*return super\.application\(application, didFinishLaunching/,
  );
  expect(await applyPlugin(contents)).toBe(contents);
});
