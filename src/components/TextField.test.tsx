import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { ModalHost, ModalLayer } from './ModalHost';
import { TextField } from './TextField';

function FieldInPortal() {
  const [name, setName] = useState('');
  return (
    <ModalLayer>
      <TextField label="Name" value={name} onChangeText={setName} />
    </ModalLayer>
  );
}

const readValue = () => screen.getByLabelText('Name').props.value;

test('a field in a portal has the typed text in every commit after a keystroke', () => {
  const handleCommit = jest.fn();
  render(
    <Profiler id="portal" onRender={handleCommit}>
      <ModalHost>
        <FieldInPortal />
      </ModalHost>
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
