import { fileNames, MARKER_CONTENT, surveyFolder } from '@/core/sync/folder';
import { afterAccepting, newLink, refuseOtherCode, type SyncLink } from '@/core/sync/link';
import { encryptingSeal } from '@/core/sync/seal';
import { readCredentials, type Credentials } from '@/core/sync/secrets';
import type { WebDavAccount } from '@/core/sync/webdav-account';
import { forgetUnusedSecrets, type SyncEngine } from './engine';
import { forgetAllFiles } from './ledger';
import { syncLink, updateLink } from './link';

function relink(engine: SyncEngine, update: (link: SyncLink) => SyncLink): Promise<void> {
  return engine.alone(async () => {
    await engine.store.write((tx) => updateLink(tx, update));
    await forgetUnusedSecrets(engine);
  });
}

/** What a server's folder needs: a new recovery code, the one it has, or the one this device already holds. */
export type CodeNeed = { need: 'new' | 'existing' } | { need: 'none'; recoveryCode: string };

/** Signs in and looks. It writes nothing. */
export async function checkServer(engine: SyncEngine, account: WebDavAccount): Promise<CodeNeed> {
  const { vaults } = surveyFolder(await engine.webDav(account).list());
  const held = (await readCredentials(engine.secrets))?.recoveryCode;
  if (held && (vaults.length === 0 || vaults[0] === encryptingSeal(engine.cipher, held).keyCheck))
    return { need: 'none', recoveryCode: held };
  return { need: vaults.length > 0 ? 'existing' : 'new' };
}

/** Refuses a wrong password or code before anything is written, here or there. */
export function connectWebDav(engine: SyncEngine, credentials: Credentials): Promise<void> {
  return engine.alone(async () => {
    const transport = engine.webDav(credentials.account);
    const { keyCheck } = encryptingSeal(engine.cipher, credentials.recoveryCode);
    const folder = surveyFolder(await transport.list());
    refuseOtherCode(folder, keyCheck);
    if (folder.vaults.length === 0) await transport.create(fileNames.vault(keyCheck), MARKER_CONTENT);

    // Off while the secrets change, so that no crash can pair one folder's pending erase with another's address.
    const { value: link } = await engine.store.write(async (tx) => {
      const before = await syncLink.read(tx);
      if (before.target === 'webdav' && before.member?.vaults.includes(keyCheck)) return before;
      await forgetAllFiles(tx);
      const leftICloud = before.target === 'icloud' ? before.member : before.leftICloud;
      const next = { ...newLink('webdav', false), leftICloud };
      await syncLink.write(tx, next);
      return next;
    });
    await engine.secrets.write(JSON.stringify(credentials));
    await engine.store.write((tx) => syncLink.write(tx, { ...link, isOn: true }));
  });
}

export function connectICloud(engine: SyncEngine): Promise<void> {
  return relink(engine, (link) => (link.target === 'icloud' ? { ...link, isOn: true } : newLink('icloud')));
}

/** The device remembers its generation, so that turning sync on again can't undo a delete made elsewhere unasked. */
export function stopSyncing(engine: SyncEngine): Promise<void> {
  return relink(engine, (link) =>
    link.member?.erasing ? newLink(link.target, false) : { ...link, isOn: false, question: null },
  );
}

/** Answers a question: the next sync merges with the folder or, if a delete is owed, erases it. */
export function acceptFolder(engine: SyncEngine): Promise<void> {
  return relink(engine, afterAccepting);
}
