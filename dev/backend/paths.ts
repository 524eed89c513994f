import path from 'node:path';

export const DEV_DIRECTORY = path.dirname(__dirname);
export const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY);
export const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');
export const EMULATOR_LOG_PATH = path.join(ROOT_DIRECTORY, 'emulators.log');
