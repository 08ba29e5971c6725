import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MatchBoard, type MatchBoardProps } from '../../boards/MatchBoard';
import { sharedStyles } from '../../components/sharedStyles';
import { useAppStore } from '../../stores/StoresContext';
import { getBoardTheme } from '../../theme/boardThemes';

/** A preview that is short for its width is drawn narrower than the screen, at this ratio. */
const MAX_ASPECT_RATIO = 2.4;

type BoardPreviewProps = Pick<MatchBoardProps, 'session' | 'width' | 'height'>;

/** Reads the newest session from the store, so that a score is drawn before the rest of Control renders. */
function LiveBoard({ session, width, height }: BoardPreviewProps): ReactElement {
  const newestSession = useAppStore('matches', (state) => state.sessions[session.match.id]) ?? session;
  const isSevenSegment = useAppStore('settings', (state) => state.settings.sevenSegment);
  return (
    <MatchBoard
      session={newestSession}
      width={width}
      height={height}
      isSevenSegment={isSevenSegment}
      isAnimated
      testID="preview-board"
    />
  );
}

/** The board at the top of Control. */
export function BoardPreview({ session, width, height }: BoardPreviewProps): ReactElement {
  return (
    <View style={[sharedStyles.centered, { backgroundColor: getBoardTheme(session.match.themeId).bg }]}>
      <LiveBoard session={session} width={Math.min(width, height * MAX_ASPECT_RATIO)} height={height} />
    </View>
  );
}
