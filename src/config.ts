/**
 * The schema and loader of production.config.json, which the app and the
 * functions share. Every value is public; server keys are function secrets.
 * docs/releasing.md says where each value comes from.
 */
import * as v from 'valibot';
import productionConfig from '../production.config.json';

const MISSING = 'is missing';

const textSchema = v.pipe(v.string('must be a string'), v.nonEmpty(MISSING));

const urlSchema = v.pipe(
  textSchema,
  v.regex(/^https:\/\/\S+$/, 'must be an https URL'),
);

const googleClientIdSchema = v.pipe(
  textSchema,
  v.endsWith(
    '.apps.googleusercontent.com',
    'must end with .apps.googleusercontent.com',
  ),
);

const configSchema = v.object(
  {
    /** The iOS bundle id and the Android package name. */
    applicationId: textSchema,
    firebase: v.object(
      { apiKey: textSchema, appId: textSchema, projectId: textSchema },
      MISSING,
    ),
    google: v.object(
      { webClientId: googleClientIdSchema, iosClientId: googleClientIdSchema },
      MISSING,
    ),
    apple: v.object(
      {
        /** The app's Apple ID in App Store Connect. */
        appId: v.pipe(
          textSchema,
          v.digits('must contain only digits'),
          v.transform(Number),
        ),
        /** Android signs in with Apple through this Services ID and its return URL. */
        servicesId: textSchema,
        redirectUrl: urlSchema,
      },
      MISSING,
    ),
    /** Each id is the same in both stores. */
    productIds: v.object({ monthly: textSchema, annual: textSchema }, MISSING),
    links: v.object({ terms: urlSchema, privacy: urlSchema }, MISSING),
  },
  MISSING,
);

export type Config = v.InferOutput<typeof configSchema>;

/** Throws an error that names every missing or malformed value of `input`. */
export function loadConfig(input: unknown = productionConfig): Config {
  const result = v.safeParse(configSchema, input, { abortPipeEarly: true });
  if (!result.success) {
    const problems = result.issues.map(
      issue => `${v.getDotPath(issue)} ${issue.message}`,
    );
    throw new Error(
      `production.config.json is invalid: ${problems.join('; ')}. See docs/releasing.md.`,
    );
  }
  return result.output;
}
