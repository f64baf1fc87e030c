import { payloadOf, type Alert, type StoredAlert } from './alert';

export interface QueueChanges {
  cancel: string[];
  /** Scheduling under an id that is already queued replaces it. */
  schedule: Alert[];
}

/** The fewest steps from what is queued to what is wanted, or with `afresh` every wanted alert again. */
export function queueChanges(
  queued: readonly StoredAlert[],
  wanted: readonly Alert[],
  afresh: boolean,
): QueueChanges {
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const payloads = new Map(queued.map(({ id, payload }) => [id, payload]));
  return {
    cancel: queued
      .filter(({ id, alert }) => !wantedIds.has(id) && alert?.kind !== 'message')
      .map(({ id }) => id),
    schedule: wanted.filter((alert) => afresh || payloads.get(alert.id) !== payloadOf(alert)),
  };
}
