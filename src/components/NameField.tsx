import type { ReactElement } from 'react';
import { MAX_NAME_LENGTH } from '../domain/core/fieldSchemas';
import { TextField, type TextFieldProps } from './TextField';

/** A field for the name of a team, player or preset. */
export function NameField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
