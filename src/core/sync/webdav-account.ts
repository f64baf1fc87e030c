import * as v from 'valibot';
import { requiredText } from '../fields';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const ADDRESS_LIMIT = 500;
const PASSWORD_LIMIT = 500;

const AddressSchema = v.pipe(
  requiredText('Enter the server’s WebDAV address.', ADDRESS_LIMIT),
  v.transform((typed) => (typed.includes('://') ? typed : `https://${typed}`)),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const refuse = (message: string): never => {
      addIssue({ message });
      return NEVER;
    };
    if (!v.is(v.pipe(v.string(), v.url()), dataset.value)) return refuse('This is not a web address.');
    const url = new URL(dataset.value);
    const isLoopback = url.protocol === 'http:' && LOOPBACK_HOSTS.includes(url.hostname);
    if (url.protocol !== 'https:' && !isLoopback) {
      return refuse('Use an address that starts with https://, so that the password travels encrypted.');
    }
    if (url.username || url.password) return refuse('Leave the user name and password out of the address.');
    if (url.search || url.hash) return refuse('This is the address of a web page. Use the WebDAV address.');
    return url.origin + url.pathname.replace(/\/*$/, '/');
  }),
);

export const WebDavAccountSchema = v.object({
  address: AddressSchema,
  username: v.pipe(
    requiredText('Enter the user name.'),
    v.excludes(':', 'A WebDAV user name can’t contain a colon.'),
  ),
  password: v.pipe(
    v.string(),
    v.nonEmpty('Enter the password.'),
    v.maxLength(PASSWORD_LIMIT, `Use at most ${PASSWORD_LIMIT} characters.`),
  ),
});
export type WebDavAccount = v.InferOutput<typeof WebDavAccountSchema>;
