/** Addresses of the local backend. The dev app imports this module, so it has no dependencies. */

export const PROJECT_ID = 'demo-kafila';
export const LOOPBACK_HOST = '127.0.0.1';

/** `firebase.json` declares the same ports. */
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 } as const;
export const INBOX_PORTS = { smtp: 2525, http: 8025 } as const;
export const EXPO_PORT = 8081;

export const INBOX_URL = `http://${LOOPBACK_HOST}:${INBOX_PORTS.http}`;

/** A phone passes the development machine's network address as `host`. */
export function getFunctionUrl(functionName: string, host = LOOPBACK_HOST): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/asia-south1/${functionName}`;
}
