import * as v from 'valibot';
import { RecoveryCodeSchema } from './recovery-code';
import { WebDavAccountSchema } from './webdav-account';

/** One text, kept apart from the database so that no backup or export can hold it. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

const CredentialsSchema = v.object({ account: WebDavAccountSchema, recoveryCode: RecoveryCodeSchema });
export type Credentials = v.InferOutput<typeof CredentialsSchema>;

/** Null also on a phone restored from a device backup, which brings the database and no secrets. */
export async function readCredentials(secrets: SecretStore): Promise<Credentials | null> {
  const stored = await secrets.read();
  return stored === null ? null : v.parse(CredentialsSchema, JSON.parse(stored));
}
