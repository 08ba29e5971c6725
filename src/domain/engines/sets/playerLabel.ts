import type { Label } from '../../core/label';
import type { EngineId } from '../engine';

const PARTNER_SEPARATOR = /[/&+]/;

/** A partner's own name where the pair is named like "Dana / Noa", and otherwise "Player 2". */
export function getPlayerLabel(engineId: EngineId, sideName: string, playerIndex: number): Label {
  const names = sideName.split(PARTNER_SEPARATOR).map((name) => name.trim());
  const name = names.length === 2 && !names.includes('') ? names[playerIndex] : undefined;
  return name === undefined
    ? { key: `${engineId}.serve.player`, params: { number: playerIndex + 1 } }
    : { key: `${engineId}.serve.namedPlayer`, params: { name } };
}
