import { randomInt, randomUUID } from 'node:crypto';

import type { Profile } from '@/domain/schemas/documents';

import { buildProfile } from '../factories/documents';
import { adminAuth, writeDocuments } from './admin';

export function generateEmail(): string {
  return `user-${randomUUID()}@example.com`;
}

/** Returns a random valid Indian mobile number in E.164 form, outside the demo users' range. */
export function generatePhoneNumber(): string {
  return `+91${randomInt(9_100_000_000, 10_000_000_000)}`;
}

/** Creates an Auth user and a profile. The id and the contact are unique unless overridden. */
export async function createUser(overrides: Partial<Profile> = {}): Promise<Profile> {
  const profile = buildProfile({
    id: randomUUID(),
    phoneOrEmail: generateEmail(),
    createdAt: Date.now(),
    ...overrides,
  });
  await adminAuth.createUser({ uid: profile.id });
  await writeDocuments([[`users/${profile.id}`, profile]]);
  return profile;
}

export function createCustomToken(userId: string): Promise<string> {
  return adminAuth.createCustomToken(userId);
}
