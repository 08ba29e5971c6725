import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { LEFT_TO_RIGHT, sharedStyles } from '../../components/sharedStyles';
import { createRange } from '../../domain/core/arrays';

const COLUMN_COUNT = 5;
const ROW_COUNT = 3;

interface NumberGridProps {
  onSelect: (value: number) => void;
  selectedValue?: number;
  /** Each button's `testID` is `<testID>-<value>`. */
  testID: string;
}

/** The numbers 1 to 15, each chosen with one press. */
export function NumberGrid({ onSelect, selectedValue, testID }: NumberGridProps): ReactElement {
  return (
    <>
      {createRange(ROW_COUNT).map((rowIndex) => (
        <View key={rowIndex} style={[sharedStyles.row, LEFT_TO_RIGHT]}>
          {createRange(COLUMN_COUNT).map((columnIndex) => {
            const value = rowIndex * COLUMN_COUNT + columnIndex + 1;
            return (
              <Button
                key={value}
                variant={value === selectedValue ? 'primary' : 'secondary'}
                label={String(value)}
                onPress={() => onSelect(value)}
                style={sharedStyles.fill}
                testID={`${testID}-${value}`}
              />
            );
          })}
        </View>
      ))}
    </>
  );
}
