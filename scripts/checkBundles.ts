import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Prints the size of each exported phone bundle, and fails if it contains development code.

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE =
  /^\/(preview|test|e2e|bench)\/|\/node_modules\/(sql\.js|idb-keyval|react-native-web|react-dom)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const metadata = readJsonFile<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));

for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/index.tsx')) {
    throw new Error(`The ${platform} source map does not list /index.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, no development code`);
}
