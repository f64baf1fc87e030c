import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import * as v from 'valibot';
import { keepsTheTransportContract } from '@test/sync/transport-contract';
import { startWebDavServer, type WebDavServer } from '@test/webdav-server';
import { webDavTransport } from './webdav';
import { WebDavAccountSchema } from './webdav-account';
import { parseListing } from './webdav-listing';

describe('with a real server', () => {
  let server: WebDavServer;
  beforeAll(async () => (server = await startWebDavServer()));
  afterAll(() => server.stop());

  keepsTheTransportContract(() => {
    rmSync(server.folder, { recursive: true, force: true });
    return webDavTransport(server.account);
  });

  test('a wrong password is named and writes nothing', async () => {
    const transport = webDavTransport({ ...server.account, password: 'wrong' });
    await expect(transport.list()).rejects.toThrow('refused the user name or password');
    await expect(transport.create('file', new Uint8Array(1))).rejects.toMatchObject({ needsSignIn: true });
    expect(server.stored().size).toBe(0);
  });

  test('a mistyped path is not taken for an empty folder', async () => {
    const transport = webDavTransport({ ...server.account, address: `${server.account.address}typo/` });
    await expect(transport.list()).rejects.toMatchObject({ problem: 'not-webdav' });
  });
});

describe('with a server that misbehaves', () => {
  let server: Server;
  async function transportTo(listener: RequestListener) {
    server = createServer(listener).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const address = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
    return webDavTransport({ address, username: 'sam', password: 'secret' });
  }
  afterEach(() => {
    jest.useRealTimers();
    server.close().closeAllConnections();
  });

  test.each([
    [507, 'out of space'],
    [413, 'too large'],
    [403, 'does not let this account'],
    [503, 'reported an error. (HTTP 503)'],
    [405, 'no WebDAV folder'],
    [301, 'redirects'],
  ])('status %i is explained as "%s"', async (status, words) => {
    const transport = await transportTo((_, response) => response.writeHead(status, { Location: '/' }).end());
    await expect(transport.create('file', new Uint8Array(1))).rejects.toThrow(words);
  });

  test('a sign-in page is not taken for an empty folder', async () => {
    const transport = await transportTo((_, response) => response.end('<html>Sign in</html>'));
    await expect(transport.list()).rejects.toMatchObject({ problem: 'not-webdav' });
  });

  test('a dropped connection is named as unreachable', async () => {
    const transport = await transportTo((request) => request.socket.destroy());
    await expect(transport.list()).rejects.toMatchObject({ problem: 'unreachable' });
  });

  test('silence ends in a time-out', async () => {
    const transport = await transportTo(() => jest.advanceTimersByTime(31_000));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    await expect(transport.list()).rejects.toMatchObject({ problem: 'timed-out' });
  });
});

describe('a listing', () => {
  const listing = `<?xml version="1.0"?>
    <d:multistatus xmlns:d="DAV:" xmlns:lp1="DAV:" xmlns:oc="http://owncloud.org/ns">
      <d:response><d:href>/dav/folder</d:href>
        <d:propstat><d:prop><d:resourcetype><d:collection/></d:resourcetype></d:prop></d:propstat></d:response>
      <d:response><d:href>https://cloud.example/dav/folder/a%20b</d:href>
        <d:propstat><d:prop><lp1:getcontentlength>12</lp1:getcontentlength><oc:href>x</oc:href></d:prop></d:propstat></d:response>
      <d:response><d:href>/dav/folder/c</d:href>
        <d:propstat><d:prop><d:getcontentlength/></d:prop></d:propstat></d:response>
    </d:multistatus>`;

  test('is read whatever its prefixes and forms of address', () => {
    expect(parseListing(listing)).toEqual([
      { name: 'a b', bytes: 12 },
      { name: 'c', bytes: null },
    ]);
  });

  test('that is cut off is refused, not read as a shorter one', () => {
    expect(() => parseListing(listing.slice(0, -40))).toThrow('unreadable folder listing');
  });
});

describe('an address', () => {
  const parse = (address: string) =>
    v.parse(WebDavAccountSchema, { address, username: 'sam', password: 'secret' }).address;

  test.each([
    [' cloud.example/dav/files/Sam Example ', 'https://cloud.example/dav/files/Sam%20Example/'],
    ['HTTPS://Cloud.example:8443//', 'https://cloud.example:8443/'],
    ['http://localhost:8080/dav', 'http://localhost:8080/dav/'],
    ['http://[::1]:8080', 'http://[::1]:8080/'],
  ])('typed as "%s" is %s', (typed, address) => expect(parse(typed)).toBe(address));

  test.each([
    ['', 'Enter the server'],
    ['http://cloud.example/dav', 'https://'],
    ['http://localhost.example/dav', 'https://'],
    ['ftp://localhost/', 'https://'],
    ['my cloud', 'not a web address'],
    ['https://sam:secret@cloud.example/', 'out of the address'],
    ['https://cloud.example/apps/files?dir=/', 'address of a web page'],
  ])('"%s" is refused', (typed, words) => expect(() => parse(typed)).toThrow(words));
});
