import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runAppCommand } from './run-app-command';

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

/**
 * Exports app/index.ts for `platform` and returns its Hermes bytecode and source map. The map's
 * `sources` start with a slash and are relative to the repository root.
 */
export async function exportProductionBundle(platform: 'ios' | 'android') {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'swipe-remote-export-'));
  try {
    const exportOptions = ['--platform', platform, '--output-dir', outputDirectory];
    await runAppCommand(['expo', 'export', ...exportOptions, '--source-maps']);
    const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    return { bytecode: await readFile(bundlePath), sourceMap: await readJson(`${bundlePath}.map`) };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
