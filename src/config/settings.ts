import { z } from 'zod';

const requiredTextSchema = z.string().trim().min(1);

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredTextSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredTextSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredTextSchema,
  EXPO_PUBLIC_LINK_ORIGIN: z.url({ protocol: /^https$/ }),
});

export type Environment = Partial<z.input<typeof environmentSchema>>;

export type ParsedSettings =
  | {
      ok: true;
      firebaseOptions: { apiKey: string; projectId: string; appId: string };
      linkOrigin: string;
    }
  | { ok: false; invalidNames: string[] };

export function parseSettings(environment: Environment): ParsedSettings {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    return { ok: false, invalidNames: Object.keys(z.flattenError(result.error).fieldErrors) };
  }
  return {
    ok: true,
    firebaseOptions: {
      apiKey: result.data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: result.data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: result.data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    linkOrigin: result.data.EXPO_PUBLIC_LINK_ORIGIN.replace(/\/+$/, ''),
  };
}
