import type { Profile } from '@/domain/schemas/documents';

export const DEMO_PROFILES = {
  asha: { displayName: 'Asha', phoneOrEmail: '+919000000001', upiVpa: 'asha@examplebank' },
  rohan: { displayName: 'Rohan', phoneOrEmail: '+919000000002', upiVpa: 'rohan@examplebank' },
  mitali: { displayName: 'Mitali', phoneOrEmail: '+919000000003', upiVpa: null },
  gurpreet: {
    displayName: 'Gurpreet',
    phoneOrEmail: '+919000000004',
    upiVpa: 'gurpreet@examplebank',
  },
} satisfies Record<string, Partial<Profile>>;

export type DemoUsers = Record<keyof typeof DEMO_PROFILES, Profile>;
