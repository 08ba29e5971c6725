import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { memoizeByValue } from '../../components/memoizeByValue';
import { TeamBadge } from '../../components/TeamBadge';
import type { TeamSnapshot } from '../../domain/match/match';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardIcon } from '../parts/BoardIcon';
import { BoardText, fitText } from '../parts/BoardText';
import { alignRect, getRectStyle, type Rect } from '../parts/rect';

interface TennisNameProps {
  team: TeamSnapshot;
  rect: Rect;
  /** Present for the serving side. Its room is always reserved, so the name keeps its size. */
  serveIcon?: IconName;
  sideIndex: number;
}

/** The crest, the name and the serve marker, from the left. */
export const TennisName = memoizeByValue(function TennisName({
  team,
  rect,
  serveIcon,
  sideIndex,
}: TennisNameProps): ReactElement {
  const { theme } = useBoardAppearance();
  const iconSize = Math.min(rect.height * 0.6, rect.width * 0.16);
  const iconWidth = iconSize * 1.4;
  const crestWidth = team.crestFileName === undefined ? 0 : iconWidth;
  const textRect = { ...rect, x: rect.x + crestWidth, width: rect.width - crestWidth - iconWidth };
  const markerRect = { ...rect, x: textRect.x + fitText(team.name, textRect).width, width: iconWidth };
  return (
    <>
      {crestWidth > 0 && (
        <View style={getRectStyle(alignRect(rect, iconSize, iconSize, 'left'))}>
          <TeamBadge team={team} size={iconSize} />
        </View>
      )}
      <BoardText
        text={team.name}
        rect={textRect}
        color={theme.accent}
        alignment="left"
        testID={`board-name-${sideIndex}`}
      />
      {serveIcon && (
        <BoardIcon
          icon={serveIcon}
          rect={alignRect(markerRect, iconSize, iconSize)}
          color={theme.digit}
          testID={`board-marker-${sideIndex}`}
        />
      )}
    </>
  );
});
