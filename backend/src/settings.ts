import path from 'node:path';
import { number, object, string, ValidationError } from 'yup';
import { OperatorError } from './operatorError';

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  port: number;
  host: string;
  mediaDirectory: string;
  bookLookupUrl: string;
  contactEmail: string;
  /** Fastify's `trustProxy`: a boolean, or comma-separated proxy addresses. */
  trustProxy: boolean | string;
}

type Environment = Record<string, string | undefined>;

function urlVariable(...protocols: string[]) {
  return string().test(
    'url',
    `\${path} must be a URL starting with ${protocols.map(name => `${name}://`).join(' or ')}`,
    value =>
      !value || (URL.canParse(value) && protocols.some(name => value.startsWith(`${name}://`))),
  );
}

const REQUIRED = '${path} is not set';
const INVALID_PORT = 'PORT must be an integer from 0 to 65535';

const environmentSchema = object({
  DATABASE_URL: urlVariable('postgres', 'postgresql').required(REQUIRED),
  SMTP_URL: urlVariable('smtp', 'smtps').required(REQUIRED),
  MAIL_FROM: string()
    .required(REQUIRED)
    .matches(/\S@\S/, 'MAIL_FROM must contain an e-mail address'),
  PORT: number()
    .typeError(INVALID_PORT)
    .integer(INVALID_PORT)
    .min(0, INVALID_PORT)
    .max(65535, INVALID_PORT)
    .default(3000),
  HOST: string().default('127.0.0.1'),
  MEDIA_DIR: string().default('media'),
  BOOK_LOOKUP_URL: urlVariable('http', 'https').default('https://openlibrary.org'),
  CONTACT_EMAIL: string().email('CONTACT_EMAIL must be an e-mail address'),
  TRUST_PROXY: string()
    .matches(
      /^(true|false|on|off|[\da-f]*[.:][\da-f.:/, ]+)$/,
      'TRUST_PROXY must be on, off or a comma-separated list of proxy addresses',
    )
    .default('off'),
});

function validateEnvironment<Output>(
  schema: { validateSync(input: unknown, options: object): Output },
  environment: Environment,
): Output {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  try {
    return schema.validateSync(nonEmptyVariables, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new OperatorError(`Invalid settings: ${error.errors.join('; ')}.`);
  }
}

function parseTrustProxy(value: string): boolean | string {
  if (value === 'on' || value === 'true') return true;
  if (value === 'off' || value === 'false') return false;
  return value;
}

export function readDatabaseUrl(environment: Environment): string {
  return validateEnvironment(environmentSchema.pick(['DATABASE_URL']), environment).DATABASE_URL;
}

export function readSettings(environment: Environment): Settings {
  const variables = validateEnvironment(environmentSchema, environment);
  const senderAddress = /<(.+)>/.exec(variables.MAIL_FROM)?.[1] ?? variables.MAIL_FROM;
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    port: variables.PORT,
    host: variables.HOST,
    mediaDirectory: path.resolve(variables.MEDIA_DIR),
    bookLookupUrl: variables.BOOK_LOOKUP_URL,
    contactEmail: variables.CONTACT_EMAIL ?? senderAddress,
    trustProxy: parseTrustProxy(variables.TRUST_PROXY),
  };
}
