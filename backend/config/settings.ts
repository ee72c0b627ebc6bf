import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import proxyAddr from 'proxy-addr';

import { StartupError } from './startup';

type Environment = Record<string, string | undefined>;

/** Whether the address that many hops from the server is a proxy of ours. */
export type ProxyTrust = (address: string, hop: number) => boolean;

const DEFAULT_PORT = 8443;
export const VERSION = /^\d{1,5}\.\d{1,5}\.\d{1,5}$/;

const read = (env: Environment, name: string) => env[name]?.trim() || undefined;
const readList = (text = '') => text.split(/[\s,]+/).filter(Boolean);

function readWholeNumber(env: Environment, name: string, min: number, max: number) {
  const text = read(env, name);
  if (text === undefined) return undefined;
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new StartupError(`Set ${name} to a whole number from ${min} to ${max}, not "${text}".`);
}

export function readDatabaseUrl(env: Environment): string {
  const url = read(env, 'DATABASE_URL');
  if (url && /^postgres(ql)?:\/\//.test(url)) return url;
  throw new StartupError(
    "Set DATABASE_URL to PostgreSQL's address, like postgres://user:password@host:5432/binnacle.",
  );
}

function readTls(env: Environment) {
  const [certFile, keyFile] = [read(env, 'TLS_CERT_FILE'), read(env, 'TLS_KEY_FILE')];
  if (!certFile && !keyFile) return undefined;
  if (!certFile || !keyFile) throw new StartupError('Set both TLS_CERT_FILE and TLS_KEY_FILE.');
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(tls);
    return tls;
  } catch (cause) {
    throw new StartupError(
      'Point TLS_CERT_FILE and TLS_KEY_FILE at a readable PEM certificate and its key.',
      cause,
    );
  }
}

function readProxyTrust(env: Environment): ProxyTrust | undefined {
  const text = read(env, 'TRUST_PROXY')?.toLowerCase();
  if (text === undefined || text === 'false' || text === '0') return undefined;
  const hops = text === 'true' ? 1 : Number(text);
  if (Number.isInteger(hops) && hops > 0) return (_address, hop) => hop < hops;
  try {
    return proxyAddr.compile(readList(text));
  } catch (cause) {
    throw new StartupError(
      'Set TRUST_PROXY to "loopback", the addresses of your proxies, or how many there are.',
      cause,
    );
  }
}

function readVersion(env: Environment, name: string) {
  const text = read(env, name);
  if (text === undefined || VERSION.test(text)) return text;
  throw new StartupError(`Set ${name} to a version like 1.1.0, not "${text}".`);
}

export function readSettings(env: Environment) {
  const databaseUrl = readDatabaseUrl(env);
  const tls = readTls(env);
  const trustProxy = readProxyTrust(env);
  if (!tls && !trustProxy) {
    throw new StartupError(
      'Binnacle runs only over TLS. Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a proxy that ends TLS.',
    );
  }
  return {
    databaseUrl,
    tls,
    trustProxy,
    host: read(env, 'HOST') ?? (tls ? '0.0.0.0' : '127.0.0.1'),
    port: readWholeNumber(env, 'PORT', 0, 65_535) ?? DEFAULT_PORT,
    allowedOrigins: readList(read(env, 'CORS_ORIGINS')).map((origin) => origin.replace(/\/$/, '')),
    requestsPerMinute: readWholeNumber(env, 'REQUESTS_PER_MINUTE', 60, 10_000_000),
    oldestAppVersion: readVersion(env, 'MIN_APP_VERSION'),
  };
}
