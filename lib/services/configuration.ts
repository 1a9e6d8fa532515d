import { z } from 'zod';

/** An unset or blank address disables the feature that needs it. */
const optionalUrlSchema = z.preprocess((value) => value || undefined, z.url().optional());
const requiredSchema = z.string('Missing').min(1, 'Missing');

const configurationSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSchema,
  EXPO_PUBLIC_MAP_STYLE_URL: optionalUrlSchema,
  EXPO_PUBLIC_PLACE_SEARCH_URL: optionalUrlSchema,
});

/** Validates `environment`; the error names every missing or malformed variable. */
export function parseConfiguration(environment: Record<string, string | undefined>) {
  const { data, error } = configurationSchema.safeParse(environment);
  if (error)
    throw new Error(`Invalid configuration (see .env.example):\n${z.prettifyError(error)}`);
  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    mapStyleUrl: data.EXPO_PUBLIC_MAP_STYLE_URL,
    placeSearchUrl: data.EXPO_PUBLIC_PLACE_SEARCH_URL,
  };
}
