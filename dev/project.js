import { readFileSync } from 'node:fs';
import path from 'node:path';

// npm runs every script from the project's root.
export const inProject = (...parts) => path.resolve(...parts);

export const APP_VERSION = JSON.parse(readFileSync(inProject('package.json'), 'utf8')).version;
