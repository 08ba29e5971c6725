import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { memoizeByValue } from '../../components/memoizeByValue';
import { TeamBadge } from '../../components/TeamBadge';
import type { TeamSnapshot } from '../../domain/match/match';
import { getContrastRatio, getTextColorOn } from '../../theme/contrast';
import { BoardBox } from './BoardBox';
import { useBoardAppearance } from './BoardCanvas';
import { BoardIcon } from './BoardIcon';
import { BoardText } from './BoardText';
import { alignRect, getRectStyle, insetRect, type Rect } from './rect';

/** Below this contrast with the board, the band is outlined in the team's second colour. */
const MIN_BAND_CONTRAST = 1.4;

interface NameBandProps {
  team: TeamSnapshot;
  rect: Rect;
  /** Marks the serving, batting or throwing side. */
  markerIcon?: IconName;
  markerTestID?: string;
}

/** A side's name and crest on its colour. */
export const NameBand = memoizeByValue(function NameBand({
  team,
  rect,
  markerIcon,
  markerTestID,
}: NameBandProps): ReactElement {
  const { theme } = useBoardAppearance();
  const textColor = getTextColorOn(team.colorPrimary);
  const content = insetRect(rect, rect.height * 0.15, 0);
  const iconSize = Math.min(rect.height * 0.8, rect.width * 0.15);
  const hasIcon = team.crestFileName !== undefined || markerIcon !== undefined;
  const isFaint = getContrastRatio(team.colorPrimary, theme.bg) < MIN_BAND_CONTRAST;
  const outlineColor =
    getContrastRatio(team.colorSecondary, theme.bg) < MIN_BAND_CONTRAST ? theme.label : team.colorSecondary;
  return (
    <>
      <BoardBox rect={rect} color={team.colorPrimary} borderColor={isFaint ? outlineColor : undefined} />
      {markerIcon && (
        <BoardIcon
          icon={markerIcon}
          rect={alignRect(content, iconSize, iconSize, 'left')}
          color={textColor}
          testID={markerTestID}
        />
      )}
      <BoardText
        text={team.name}
        rect={insetRect(content, hasIcon ? iconSize * 1.1 : 0, 0)}
        color={textColor}
      />
      {team.crestFileName !== undefined && (
        <View style={getRectStyle(alignRect(content, iconSize, iconSize, 'right'))}>
          <TeamBadge team={team} size={iconSize} />
        </View>
      )}
    </>
  );
});
