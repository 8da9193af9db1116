import { execFileSync } from 'node:child_process';
import { getUserDirectory } from '@/store/sessionScope';
import { createAppConfig } from '../../config/createAppConfig';

const TEMPLATE_APP_DELEGATE = execFileSync(
  'tar',
  ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
  { encoding: 'utf8' },
);

test("at launch, iOS excludes the accounts' files from device backups", async () => {
  const config = createAppConfig({ assetRoot: 'assets' });
  const modResults = { language: 'swift', contents: TEMPLATE_APP_DELEGATE };
  const [directoryName] = getUserDirectory('user-1').split('/');

  const result = await config.mods.ios.appDelegate({ ...config, modResults, modRequest: {} });

  expect(result.modResults.contents).toMatch(
    new RegExp(
      `didFinishLaunchingWithOptions.*"${directoryName}".*isExcludedFromBackup = true.*didFinishLaunchingWithOptions`,
      's',
    ),
  );
});
