import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { Portal } from 'react-native-paper';
import { TextField } from './TextField';

function FieldInPortal() {
  const [name, setName] = useState('');
  return (
    <Portal>
      <TextField label="Name" value={name} onChangeText={setName} />
    </Portal>
  );
}

const readValue = () => screen.getByLabelText('Name').props.value;

test('a field in a portal has the typed text in every commit after a keystroke', () => {
  const handleCommit = jest.fn();
  render(
    <Profiler id="portal" onRender={handleCommit}>
      <Portal.Host>
        <FieldInPortal />
      </Portal.Host>
    </Profiler>,
  );
  const committedValues = new Set();
  handleCommit.mockImplementation(() => committedValues.add(readValue()));

  fireEvent.changeText(screen.getByLabelText('Name'), 'Dana');

  expect([...committedValues]).toEqual(['Dana']);
});

test('a field returns to its value when the owner ignores the typed text', () => {
  render(<TextField label="Name" value="Dana" onChangeText={() => {}} />);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Omar');

  expect(readValue()).toBe('Dana');
});
