import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runAppCommand } from './run-app-command';

async function runJsonCommand(commandLine, variables = {}) {
  return JSON.parse(await runAppCommand([...commandLine.split(' '), '--json'], variables));
}

/** Runs the config plugins in memory and returns the native files that they generate. */
export async function generateNativeConfiguration(variables = {}) {
  const config = await runJsonCommand('expo config --type introspect', variables);
  const { ios, android } = config._internal.modResults;
  return {
    config,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    manifest: android.manifest.manifest,
    androidColors: android.colors.resources.color,
  };
}

async function getLibraryManifestPaths() {
  const [{ modules }, { dependencies }] = await Promise.all([
    runJsonCommand('expo-modules-autolinking resolve --platform android'),
    runJsonCommand('expo-modules-autolinking react-native-config --platform android'),
  ]);
  return [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

function readPermissions(manifestPath) {
  const xml = readFileSync(manifestPath, 'utf8');
  return [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name);
}

/** Returns the permissions of `manifest` and of every autolinked library, less the removed ones. */
export async function getMergedPermissions(manifest) {
  const permissions = new Set((await getLibraryManifestPaths()).flatMap(readPermissions));
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    } else {
      permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}
