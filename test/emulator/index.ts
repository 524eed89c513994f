/**
 * Sets up and reads data on the local backend, for the demo seed, Jest and Playwright. Test runs
 * share a backend with `npm run dev`, so every id and contact is unique and nothing is cleared.
 */
export * from './admin';
export * from './inbox';
export * from './trips';
export * from './users';
