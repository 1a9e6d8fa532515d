import { z } from 'zod';

function createOptionalSchema<Output>(schema: z.ZodType<Output>) {
  return z.preprocess((value) => value || undefined, schema.optional());
}

const optionalText = createOptionalSchema(z.string());
const optionalUrl = createOptionalSchema(z.url());

/** Each address is optional, but once it is set these variables are required with it. */
const REQUIRED_COMPANIONS = {
  SMTP_URL: ['MAIL_FROM', 'MAGIC_LINK_URL'],
  MEAL_ANALYZER_URL: ['MEAL_ANALYZER_MODEL'],
  PUSH_GATEWAY_URL: ['PUSH_GATEWAY_KEY', 'PUSH_IOS_TOPIC'],
  TURN_URLS: ['TURN_SECRET'],
} as const;

const environmentSchema = z
  .object({
    SMTP_URL: optionalUrl,
    MAIL_FROM: optionalText,
    MAGIC_LINK_URL: optionalUrl,
    MEAL_ANALYZER_URL: optionalUrl,
    MEAL_ANALYZER_MODEL: optionalText,
    MEAL_ANALYZER_KEY: optionalText,
    PUSH_GATEWAY_URL: optionalUrl,
    PUSH_GATEWAY_KEY: optionalText,
    PUSH_IOS_TOPIC: optionalText,
    STUN_URLS: optionalText,
    TURN_URLS: optionalText,
    TURN_SECRET: optionalText,
  })
  .superRefine((values, context) => {
    for (const [address, companions] of Object.entries(REQUIRED_COMPANIONS)) {
      if (!values[address as keyof typeof REQUIRED_COMPANIONS]) continue;
      for (const name of companions.filter((companion) => !values[companion])) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: `Required when ${address} is set`,
        });
      }
    }
  });

export interface MailConfiguration {
  smtpUrl: string;
  from: string;
  /** The address of the page that a sign-in email links to. */
  magicLinkUrl: string;
}

export interface AnalyzerConfiguration {
  url: string;
  model: string;
  key?: string;
}

export interface PushConfiguration {
  url: string;
  /** Sent as a bearer token, for the proxy in front of the gateway to check. */
  key: string;
  iosTopic: string;
}

export interface IceConfiguration {
  stunUrls: string[];
  turn: { urls: string[]; secret: string } | null;
}

interface Configuration {
  mail: MailConfiguration | null;
  analyzer: AnalyzerConfiguration | null;
  push: PushConfiguration | null;
  ice: IceConfiguration;
}

const splitList = (list = '') => list.split(/[\s,]+/).filter(Boolean);

/** Validates `environment`; the error names every missing or malformed variable. */
export function parseConfiguration(environment: Record<string, string | undefined>): Configuration {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error)
    throw new Error(
      `Invalid configuration (see functions/.env.example):\n${z.prettifyError(error)}`,
    );
  const {
    SMTP_URL,
    MAIL_FROM = '',
    MAGIC_LINK_URL = '',
    PUSH_GATEWAY_URL,
    PUSH_GATEWAY_KEY = '',
    PUSH_IOS_TOPIC = '',
  } = data;
  const { MEAL_ANALYZER_URL, MEAL_ANALYZER_MODEL = '', MEAL_ANALYZER_KEY } = data;
  const { STUN_URLS, TURN_URLS, TURN_SECRET = '' } = data;
  return {
    mail: SMTP_URL ? { smtpUrl: SMTP_URL, from: MAIL_FROM, magicLinkUrl: MAGIC_LINK_URL } : null,
    analyzer: MEAL_ANALYZER_URL
      ? { url: MEAL_ANALYZER_URL, model: MEAL_ANALYZER_MODEL, key: MEAL_ANALYZER_KEY }
      : null,
    push: PUSH_GATEWAY_URL
      ? { url: PUSH_GATEWAY_URL, key: PUSH_GATEWAY_KEY, iosTopic: PUSH_IOS_TOPIC }
      : null,
    ice: {
      stunUrls: splitList(STUN_URLS),
      turn: TURN_URLS ? { urls: splitList(TURN_URLS), secret: TURN_SECRET } : null,
    },
  };
}
