import type { ReactElement } from 'react';
import type { TimedSession } from '../../boards/timedPeriods/session';
import { useWindowSize } from '../../components/WindowSizeProvider';
import { getScoreTypeLabel, isNamedScore } from '../../domain/engines/timedPeriods/eventLabels';
import type { ScoreType, TimedPeriodsRules } from '../../domain/engines/timedPeriods/rules';
import { createScoreAction, isConversion, isScoreAvailable } from '../../domain/engines/timedPeriods/scoring';
import { fontSizes, sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';

/** The most buttons that fit across a side's column. */
export const MAX_ROW_LENGTH = 3;
/** The label's size in a row of one, two and three buttons. */
const MAIN_FONT_SIZES = [48, 28, fontSizes.heading];
const OTHER_FONT_SIZES = [28, fontSizes.display, fontSizes.heading];

/** In a short window, leaves room for a caption in a main button that shares its column with other scores. */
const CAPTIONED_FONT_SIZE = 28;
const MIN_TALL_WINDOW_HEIGHT = 800;

export interface SideProps {
  session: TimedSession;
  sideIndex: number;
  sideName: string;
}

function getTestId({ kind, value }: ScoreType, sideIndex: number, rules: TimedPeriodsRules): string {
  const sharesValue = rules.scoreTypes.filter((other) => other.value === value).length > 1;
  return `score-button-${sideIndex}-${value}${sharesValue ? `-${kind}` : ''}`;
}

/** The scores that the side can make now, in two rows. A conversion attempt takes the first row. */
export function getScoreRows(
  { state, rules }: TimedSession,
  sideIndex: number,
): { mainTypes: ScoreType[]; otherTypes: ScoreType[]; isConverting: boolean } {
  const available = rules.scoreTypes.filter((scoreType) =>
    isScoreAvailable(state, sideIndex, scoreType, rules),
  );
  const isConverting = state.conversionSideIndex === sideIndex && available.some(isConversion);
  if (isConverting) {
    const otherTypes = available.filter((scoreType) => !isConversion(scoreType)).slice(1);
    return {
      mainTypes: available.filter(isConversion).slice(0, MAX_ROW_LENGTH - 1),
      otherTypes,
      isConverting,
    };
  }
  const mainCount = Math.max(1, available.length - MAX_ROW_LENGTH);
  return { mainTypes: available.slice(0, mainCount), otherTypes: available.slice(mainCount), isConverting };
}

export function ScoreButtons({ session, sideIndex, sideName }: SideProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { mainTypes, otherTypes, isConverting } = getScoreRows(session, sideIndex);
  const isCramped = useWindowSize().height < MIN_TALL_WINDOW_HEIGHT && otherTypes.length > 0;

  function renderButton(scoreType: ScoreType, fontSize: number | undefined, isAlone: boolean): ReactElement {
    const testID = getTestId(scoreType, sideIndex, session.rules);
    const isNamed = isNamedScore(scoreType);
    const name = isAlone
      ? getScoreTypeLabel(scoreType)
      : { key: `timedPeriods.control.shortName.${scoreType.kind}` };
    const points = { key: 'timedPeriods.control.points', params: { count: scoreType.value } };
    return (
      <ActionButton
        key={testID}
        variant="scoring"
        label={`+${scoreType.value}`}
        caption={isNamed ? translateLabel(name) : undefined}
        fontSize={isNamed && isAlone && isCramped ? CAPTIONED_FONT_SIZE : fontSize}
        accessibilityLabel={
          isNamed
            ? translate('timedPeriods.control.forSide', {
                event: getScoreTypeLabel(scoreType),
                side: sideName,
              })
            : translate('timedPeriods.control.addPoints', { points, side: sideName })
        }
        action={createScoreAction(scoreType, sideIndex)}
        testID={testID}
      />
    );
  }

  const mainLength = mainTypes.length + (isConverting ? 1 : 0);
  return (
    <>
      <ButtonRow flex={3} minHeight={sizes.scoringTarget}>
        {mainTypes.map((scoreType) =>
          renderButton(scoreType, MAIN_FONT_SIZES[mainLength - 1], mainLength === 1),
        )}
        {isConverting && (
          <ActionButton
            icon="close"
            caption={translate('timedPeriods.control.miss')}
            accessibilityLabel={translate('timedPeriods.event.conversion_miss', { side: sideName })}
            action={{ type: 'conversion_miss', sideIndex }}
            testID={`conversion-miss-button-${sideIndex}`}
          />
        )}
      </ButtonRow>
      {otherTypes.length > 0 && (
        <ButtonRow flex={2} minHeight={sizes.scoringTarget}>
          {otherTypes.map((scoreType) =>
            renderButton(scoreType, OTHER_FONT_SIZES[otherTypes.length - 1], false),
          )}
        </ButtonRow>
      )}
    </>
  );
}
