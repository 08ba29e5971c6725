import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '../../../components/fontScale';
import { sharedStyles } from '../../../components/sharedStyles';
import type { Knockout } from '../../../domain/competitions/competition';
import { createDraw } from '../../../domain/competitions/createCompetition';
import { swapItems } from '../../../domain/competitions/draw';
import { createRange } from '../../../domain/core/arrays';
import { formatSlot } from '../../../translations/competitionText';
import { useTranslator } from '../../../translations/TranslatorContext';

const DRAW_METHODS = ['seeded', 'random', 'manual'] as const;

interface DrawFieldsProps {
  knockout: Knockout;
  onChange: (knockout: Knockout) => void;
}

/** The draw method and, unless it is seeded, the first round. Tapping two names swaps them. */
export function DrawFields({ knockout, onChange }: DrawFieldsProps): ReactElement {
  const translator = useTranslator();
  const { translate } = translator;
  const { draw, drawMethod, participants } = knockout;
  const [selectedParticipant, setSelectedParticipant] = useState<number | null>(null);

  function changeMethod(method: Knockout['drawMethod']): void {
    const newDraw = method === 'manual' ? draw : createDraw(method, participants.length, Math.random);
    setSelectedParticipant(null);
    onChange({ ...knockout, drawMethod: method, draw: newDraw });
  }

  function selectParticipant(participantIndex: number): void {
    const isFirstOfTwo = selectedParticipant === null || !draw.includes(selectedParticipant);
    setSelectedParticipant(isFirstOfTwo ? participantIndex : null);
    if (isFirstOfTwo) return;
    const swappedDraw = swapItems(draw, draw.indexOf(selectedParticipant), draw.indexOf(participantIndex));
    onChange({ ...knockout, drawMethod: 'manual', draw: swappedDraw });
  }

  function renderSlot(slotIndex: number): ReactElement {
    const participantIndex = draw[slotIndex] ?? null;
    const name = formatSlot(knockout, participantIndex ?? 'bye', translator);
    return (
      <View style={styles.slot}>
        {participantIndex === null ? (
          <AppText isCentered>{name}</AppText>
        ) : (
          <Chip
            label={name}
            isSelected={participantIndex === selectedParticipant}
            onPress={() => selectParticipant(participantIndex)}
            testID={`draw-slot-${slotIndex}`}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <ChoiceChips
        label={translate('competitions.draw.title')}
        options={DRAW_METHODS.map((value) => ({ value, label: translate(`competitions.draw.${value}`) }))}
        value={drawMethod}
        onChange={changeMethod}
        testID="draw-method"
      />
      <AppText>{translate(`competitions.draw.${drawMethod}Hint`)}</AppText>
      {drawMethod !== 'seeded' &&
        createRange(draw.length / 2).map((pairIndex) => (
          <View key={pairIndex} style={sharedStyles.row}>
            <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
              {renderSlot(2 * pairIndex)}
              <AppText variant="caption">{translate('competitions.draw.versus')}</AppText>
              {renderSlot(2 * pairIndex + 1)}
            </MaxFontScaleContext>
          </View>
        ))}
      {drawMethod === 'random' && (
        <Button
          variant="secondary"
          icon="shuffle-variant"
          label={translate('competitions.draw.again')}
          onPress={() => changeMethod('random')}
          testID="draw-again-button"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ slot: { flex: 1, minWidth: 0 } });
