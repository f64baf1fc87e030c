import { Refusal } from '../wording';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface ListedFile {
  name: string;
  /** Null where a listing does not say. */
  bytes: number | null;
}

/** One flat folder of files in the person's own cloud. */
export interface Transport {
  /** Whether a finished `create` means that the file has left the device. */
  confirmsUploads: boolean;
  list(): Promise<ListedFile[]>;
  /** Null when the file is gone or has not arrived yet. */
  read(name: string): Promise<Bytes | null>;
  /** Replaces a file of the same name, which can only be a copy of the same content. */
  create(name: string, bytes: Bytes): Promise<void>;
  /** A file that is already gone is no error. */
  remove(name: string): Promise<void>;
}

const PROBLEMS = {
  unreachable: 'The server can’t be reached. Check your connection and the address.',
  'timed-out': 'The server took too long to answer.',
  cors: 'The server refuses requests from a web browser (CORS). Allow this site on the server, or use the phone app.',
  redirected: 'This address redirects to another. Enter the server’s own WebDAV address.',
  'not-webdav': 'There is no WebDAV folder at this address. Copy the address from your server’s settings.',
  'wrong-password': 'The server refused the user name or password.',
  forbidden: 'The server does not let this account use that folder.',
  'out-of-space': 'The server is out of space for this account.',
  'too-large': 'The server refused a file as too large. Raise its upload limit to 21 MB.',
  'server-error': 'The server reported an error.',
  'wrong-code': 'This folder was set up with a different recovery code. Nothing in it was changed.',
  'no-credentials': 'The password and recovery code are not on this device. Enter them again.',
  'icloud-signed-out': 'iCloud Drive is signed out or turned off for this app in the device’s Settings.',
  'icloud-write': 'A file could not be saved to iCloud Drive. The device may be out of space.',
} as const;

export type SyncProblem = keyof typeof PROBLEMS;

/** Trying again changes nothing until the person acts, and servers lock out accounts that keep failing. */
const NEEDS_SIGN_IN: readonly SyncProblem[] = ['wrong-password', 'wrong-code', 'no-credentials'];

export class SyncFailure extends Refusal {
  readonly problem: SyncProblem;
  readonly needsSignIn: boolean;

  constructor(problem: SyncProblem, { detail, cause }: { detail?: string; cause?: unknown } = {}) {
    super(detail ? `${PROBLEMS[problem]} (${detail})` : PROBLEMS[problem], { cause });
    this.problem = problem;
    this.needsSignIn = NEEDS_SIGN_IN.includes(problem);
  }
}
