import type { ByeKind, Call, Delivery } from '../../domain/engines/cricket/delivery';

/** What the operator has selected for the next delivery. Its runs complete it. */
export type DeliveryDraft = Omit<Delivery, 'runs'>;

/** A wide excludes byes, so selecting it clears them. */
export function toggleCall(draft: DeliveryDraft, call: Call): DeliveryDraft {
  if (draft.call === call) return { ...draft, call: undefined };
  return { ...draft, call, byeKind: call === 'wide' ? undefined : draft.byeKind };
}

/** Byes exclude a wide, so selecting them clears it. */
export function toggleByeKind(draft: DeliveryDraft, byeKind: ByeKind): DeliveryDraft {
  if (draft.byeKind === byeKind) return { ...draft, byeKind: undefined };
  return { ...draft, byeKind, call: draft.call === 'wide' ? undefined : draft.call };
}
