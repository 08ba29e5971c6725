import { getPlayerLabel } from './playerLabel';

it.each(['Dana / Noa', 'Dana&Noa', 'Dana + Noa'])('names the second partner of "%s"', (sideName) => {
  expect(getPlayerLabel('tennis', sideName, 1).params).toEqual({ name: 'Noa' });
});

it.each(['Lions', 'Dana /', 'A / B / C'])('numbers the players of "%s"', (sideName) => {
  expect(getPlayerLabel('tennis', sideName, 1).params).toEqual({ number: 2 });
});
