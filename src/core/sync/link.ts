import * as v from 'valibot';
import { FIRST_GENERATION, GenerationSchema, isLater, type Folder, type Generation } from './folder';
import { SyncFailure } from './transport';

const PlaceSchema = v.object({ generation: GenerationSchema, vaults: v.array(v.string()) });
const MemberSchema = v.object({ ...PlaceSchema.entries, erasing: v.boolean() });

/** All that a device remembers about its sync folder, secrets aside. It is the one thing that outlives a delete-all. */
export const SyncLinkSchema = v.object({
  target: v.picklist(['icloud', 'webdav']),
  isOn: v.boolean(),
  /** Null until the folder has been reached. `erasing` holds from a delete-all until the folder is purged. */
  member: v.nullable(MemberSchema),
  /** The iCloud folder that this device left for a server. A delete-all erases it last, and then turns iCloud off. */
  leftICloud: v.nullable(MemberSchema),
  /** Nothing is sent or taken until the person answers. */
  question: v.nullable(
    v.object({ ...PlaceSchema.entries, kind: v.picklist(['erased-elsewhere', 'other-account']) }),
  ),
  /** `through` is the end of the change log at that time. */
  lastSync: v.nullable(v.object({ at: v.number(), through: v.number() })),
});
export type SyncLink = v.InferOutput<typeof SyncLinkSchema>;
export type SyncTarget = SyncLink['target'];
export type Member = NonNullable<SyncLink['member']>;
export type SyncQuestion = NonNullable<SyncLink['question']>;

export function newLink(target: SyncTarget, isOn = true): SyncLink {
  return { target, isOn, member: null, leftICloud: null, question: null, lastSync: null };
}

export function activeTarget({ target, isOn }: SyncLink, hasICloud: boolean): SyncTarget | null {
  return isOn && (target === 'webdav' || hasICloud) ? target : null;
}

const union = (a: string[], b: string[]): string[] => [...new Set([...a, ...b])];

function generationAfter({ counter }: Generation, id: string): Generation {
  return { counter: counter + 1, id };
}

/** Should two devices give an empty folder different codes at once, every device takes the same one for right. */
export function refuseOtherCode(folder: Folder, keyCheck: string): void {
  if (folder.vaults.length > 0 && folder.vaults[0] !== keyCheck) throw new SyncFailure('wrong-code');
}

/** Decides, before anything is written, on what terms this device may use the folder that it has just listed. */
export function meetFolder(
  member: Member | null,
  folder: Folder,
  keyCheck: string | null,
  newId: () => string,
): { member: Member } | { question: SyncQuestion } {
  const found = { generation: folder.generation ?? FIRST_GENERATION, vaults: folder.vaults };
  if (member && !member.erasing && isLater(found.generation, member.generation)) {
    return { question: { kind: 'erased-elsewhere', ...found } };
  }
  if (keyCheck) refuseOtherCode(folder, keyCheck);
  if (!member) {
    const vaults = keyCheck ? [keyCheck] : found.vaults.length > 0 ? found.vaults : [newId()];
    return { member: { generation: found.generation, vaults, erasing: false } };
  }
  // iCloud gives no sign that the account has changed. Merging would mix two people's records.
  if (found.vaults.length > 0 && !found.vaults.some((vault) => member.vaults.includes(vault))) {
    return { question: { kind: 'other-account', ...found } };
  }
  // A delete made offline must also outrank whatever happened in the folder meanwhile.
  const generation = isLater(found.generation, member.generation)
    ? generationAfter(found.generation, newId())
    : member.generation;
  return {
    member: { ...member, generation, vaults: keyCheck ? [keyCheck] : union(member.vaults, found.vaults) },
  };
}

/** The person chose to carry on with the folder as it now is. A delete that is still owed now covers it. */
export function afterAccepting(link: SyncLink): SyncLink {
  if (!link.question) return link;
  const vaults = union(link.member?.vaults ?? [], link.question.vaults);
  const member = link.member?.erasing
    ? { ...link.member, vaults }
    : { generation: link.question.generation, vaults, erasing: false };
  return { ...link, member, question: null, lastSync: null };
}

/** iCloud needs no secret, so it carries on. A WebDAV link ends with its secrets. */
export function afterErased(link: SyncLink): SyncLink {
  const { target, member, leftICloud } = link;
  if (target === 'webdav') {
    const next = leftICloud?.erasing
      ? { ...newLink('icloud'), member: leftICloud }
      : newLink('webdav', false);
    return { ...next, leftICloud };
  }
  if (leftICloud) return newLink('icloud', false);
  return { ...link, member: member && { ...member, erasing: false }, lastSync: null };
}

/** Only a device that has reached the folder and still syncs with it may erase it. */
export function afterDeleteAll(link: SyncLink, newId: () => string): SyncLink {
  const erasing = (member: Member | null): Member | null =>
    member && { ...member, generation: generationAfter(member.generation, newId()), erasing: true };
  const next = { ...newLink(link.target, link.isOn), leftICloud: erasing(link.leftICloud) };
  return link.isOn && link.member ? { ...next, member: erasing(link.member) } : afterErased(next);
}
