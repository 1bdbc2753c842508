import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { registerAndroidPermissionChecks } from './android-permission-checks';
import { registerAndroidProjectChecks } from './android-project-checks';
import { registerAndroidResourceChecks } from './android-resource-checks';
import { registerIosProjectChecks } from './ios-project-checks';
import { registerKotlinChecks } from './kotlin-checks';
import { runPrebuild } from './prebuild';
import { registerSwiftChecks } from './swift-checks';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'inkpace-native-'));
process.on('exit', () => rmSync(temporaryDirectory, { recursive: true }));

runPrebuild(temporaryDirectory);
registerIosProjectChecks(temporaryDirectory);
registerAndroidProjectChecks(temporaryDirectory);
registerAndroidPermissionChecks(temporaryDirectory);
registerAndroidResourceChecks();
registerSwiftChecks(temporaryDirectory);
registerKotlinChecks(temporaryDirectory);
