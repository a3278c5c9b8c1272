import * as v from 'valibot';

type Environment = Record<string, unknown>;

const MISSING_MESSAGE = 'must be set';

const publicVariablesSchema = v.object(
  {
    EXPO_PUBLIC_API_URL: v.pipe(
      v.string(),
      v.regex(/^https:\/\/[^\s/]\S*$/, 'must be an https:// URL'),
    ),
    EXPO_PUBLIC_FEEDBACK_EMAIL: v.pipe(v.string(), v.email('must be an email address')),
    EXPO_PUBLIC_SENTRY_DSN: v.optional(
      v.pipe(
        v.string(),
        v.regex(/^https?:\/\/\w+@\S+\/\d+$/, 'must have the form https://KEY@HOST/PROJECT_ID'),
      ),
    ),
  },
  MISSING_MESSAGE,
);

const buildVariablesSchema = v.object(
  {
    ...publicVariablesSchema.entries,
    // iOS rejects underscores and Android rejects hyphens.
    APP_IDENTIFIER: v.pipe(
      v.string(),
      v.regex(
        /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
        'must be a reverse domain name of letters and digits',
      ),
    ),
    IOS_MULTICAST_ENTITLEMENT: v.optional(v.picklist(['true', 'false'], 'must be true or false')),
    IOS_APP_STORE_ID: v.optional(v.pipe(v.string(), v.digits('must contain only digits'))),
    EAS_PROJECT_ID: v.optional(v.pipe(v.string(), v.uuid('must be a UUID'))),
  },
  MISSING_MESSAGE,
);

type PublicVariables = v.InferOutput<typeof publicVariablesSchema>;
type BuildVariables = v.InferOutput<typeof buildVariablesSchema>;

function parseVariables<Variables>(
  schema: v.GenericSchema<Variables>,
  environment: Environment,
): Variables {
  const result = v.safeParse(schema, environment);
  if (!result.success) {
    const errorLines = result.issues.map(
      (issue) => `${String(v.getDotPath(issue))} ${issue.message}, received ${issue.received}`,
    );
    throw new Error(`Invalid build variables (see app/.env.example):\n${errorLines.join('\n')}`);
  }
  return result.output;
}

/** Parses the variables that the bundle embeds. Throws an error that names each invalid one. */
export function parsePublicVariables(environment: Environment): PublicVariables {
  return parseVariables(publicVariablesSchema, environment);
}

/** Parses every variable of a phone build. Throws an error that names each invalid one. */
export function parseBuildVariables(environment: Environment): BuildVariables {
  return parseVariables(buildVariablesSchema, environment);
}
