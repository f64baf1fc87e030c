import { SyncFailure, type Bytes, type SyncProblem, type Transport } from './transport';
import type { WebDavAccount } from './webdav-account';
import { LISTING_REQUEST, parseListing } from './webdav-listing';

export const WEBDAV_FOLDER = 'injury-recovery-tracker';

const ANSWER_WITHIN_MS = 30_000;
/** A transfer gets extra time at the pace of a poor mobile connection, 20 KB a second. */
const SLOWEST_BYTES_PER_MS = 20;
const LARGEST_FILE_BYTES = 21_000_000;

const MULTI_STATUS = 207;
const NOT_FOUND = 404;
const NOT_ALLOWED = 405;
const NO_PARENT = 409;
const PROBLEM_OF_STATUS: Record<number, SyncProblem> = {
  401: 'wrong-password',
  403: 'forbidden',
  408: 'timed-out',
  413: 'too-large',
  504: 'timed-out',
  507: 'out-of-space',
};

interface Answer {
  status: number;
  body: Bytes;
}

interface Call {
  method: string;
  url: string;
  headers?: Record<string, string>;
  body?: Bytes | string;
}

const succeeded = ({ status }: Answer): boolean => status >= 200 && status < 300;

function failureOf({ status }: Answer): SyncFailure {
  // A browser reports a redirect that it did not follow as status 0.
  if (status === 0 || (status >= 300 && status < 400)) return new SyncFailure('redirected');
  const problem = PROBLEM_OF_STATUS[status];
  if (problem) return new SyncFailure(problem);
  const isServerTrouble = status > 501 || [423, 429, 500].includes(status);
  return new SyncFailure(isServerTrouble ? 'server-error' : 'not-webdav', { detail: `HTTP ${status}` });
}

/** A browser fails alike for CORS and for no network, but only a live server answers a request that asks to read nothing. */
function isHiddenByBrowser(url: string, signal: AbortSignal): Promise<boolean> {
  return fetch(url, { method: 'HEAD', mode: 'no-cors', credentials: 'omit', signal }).then(
    (response) => response.type === 'opaque',
    () => false,
  );
}

function basicAuthorization({ username, password }: WebDavAccount): string {
  return `Basic ${btoa(String.fromCharCode(...new TextEncoder().encode(`${username}:${password}`)))}`;
}

async function send(account: WebDavAccount, { method, url, headers, body }: Call): Promise<Answer> {
  const deadline = new AbortController();
  const allowTimeFor = (bytes: number): ReturnType<typeof setTimeout> =>
    setTimeout(() => deadline.abort(), ANSWER_WITHIN_MS + bytes / SLOWEST_BYTES_PER_MS);
  let timer = allowTimeFor(body?.length ?? 0);
  try {
    const response = await fetch(url, {
      method,
      body,
      headers: { ...headers, Authorization: basicAuthorization(account) },
      // Cookies would add a session to the password, and a browser would open its own sign-in box.
      credentials: 'omit',
      // Following a redirect could carry the password to another host, or off HTTPS.
      redirect: 'manual',
      cache: 'no-store',
      signal: deadline.signal,
    });
    clearTimeout(timer);
    timer = allowTimeFor(Number(response.headers.get('Content-Length') ?? LARGEST_FILE_BYTES));
    return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
  } catch (cause) {
    if (deadline.signal.aborted) throw new SyncFailure('timed-out', { cause });
    const isCors = await isHiddenByBrowser(account.address, deadline.signal);
    throw new SyncFailure(isCors ? 'cors' : 'unreachable', { cause });
  } finally {
    clearTimeout(timer);
  }
}

export function webDavTransport(account: WebDavAccount): Transport {
  const folder = `${account.address}${WEBDAV_FOLDER}/`;
  const urlOf = (name: string): string => folder + encodeURIComponent(name);
  const describe = (url: string, depth: '0' | '1'): Promise<Answer> =>
    send(account, {
      method: 'PROPFIND',
      url,
      headers: { Depth: depth, 'Content-Type': 'application/xml' },
      body: LISTING_REQUEST,
    });

  return {
    confirmsUploads: true,

    async list() {
      const listing = await describe(folder, '1');
      if (listing.status === MULTI_STATUS) return parseListing(new TextDecoder().decode(listing.body));
      if (listing.status !== NOT_FOUND) throw failureOf(listing);
      const parent = await describe(account.address, '0');
      if (parent.status !== MULTI_STATUS) throw failureOf(parent);
      return [];
    },

    async read(name) {
      const answer = await send(account, { method: 'GET', url: urlOf(name) });
      if (answer.status === NOT_FOUND) return null;
      if (!succeeded(answer)) throw failureOf(answer);
      return answer.body;
    },

    async create(name, body) {
      const headers = { 'Content-Type': 'application/octet-stream' };
      const put = (): Promise<Answer> => send(account, { method: 'PUT', url: urlOf(name), headers, body });
      let answer = await put();
      // Servers differ in how they say that the folder is missing.
      if (answer.status === NO_PARENT || answer.status === NOT_FOUND) {
        const made = await send(account, { method: 'MKCOL', url: folder });
        if (!succeeded(made) && made.status !== NOT_ALLOWED) throw failureOf(made);
        answer = await put();
      }
      if (!succeeded(answer)) throw failureOf(answer);
    },

    async remove(name) {
      const answer = await send(account, { method: 'DELETE', url: urlOf(name) });
      if (!succeeded(answer) && answer.status !== NOT_FOUND) throw failureOf(answer);
    },
  };
}
