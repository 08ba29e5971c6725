import type { ReactElement } from 'react';
import type { BoardProps } from '../boardProps';
import type { DartsRules } from '../../domain/engines/darts/dartsRules';
import type { DartsState } from '../../domain/engines/darts/dartsState';
import { HeadToHeadBoard } from './HeadToHeadBoard';
import { GroupBoard } from './GroupBoard';

export function DartsBoard(props: BoardProps<DartsRules, DartsState>): ReactElement {
  return props.session.state.players.length === 2 ? (
    <HeadToHeadBoard {...props} />
  ) : (
    <GroupBoard {...props} />
  );
}
