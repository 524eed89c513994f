import { spawnSync } from 'node:child_process';

import which from 'which';

/** Throws an error that names every missing program. `npm ci` has checked the Node.js version. */
export function checkPrerequisites(): void {
  const missingPrograms: string[] = [];
  // macOS has a `java` launcher on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    missingPrograms.push('Java 17 or later, which runs the Firestore emulator');
  }
  if (which.sync('firebase', { nothrow: true }) === null) {
    missingPrograms.push('the Firebase CLI: npm install --global firebase-tools@14');
  }
  if (missingPrograms.length > 0) {
    throw new Error(['Missing prerequisites:', ...missingPrograms].join('\n  - '));
  }
}
