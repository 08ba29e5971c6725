import Papa from 'papaparse';
import { createSides, MatchDriver } from '../../test/support/MatchDriver';
import { formatEventCsv } from './eventCsv';

const HOME_BASKET = { type: 'score', sideIndex: 0, value: 2 };

const parseRows = ({ session }) =>
  Papa.parse(formatEventCsv(session), { header: true, skipEmptyLines: true }).data;

test('writes the columns of an event', () => {
  const driver = new MatchDriver('basketball').recordActions({ type: 'clock_start' }).advanceTime(131_650);
  driver.recordActions({ ...HOME_BASKET, playerId: 'dana', playerSnapshot: { name: 'Dana', number: 7 } });
  const [header, , scoreRow] = formatEventCsv(driver.session).split('\r\n');
  expect(header).toBe('\uFEFFseq,wallTime,gameClock,period,type,side,player,value,undone');
  expect(scoreRow).toBe('2,2027-01-10T17:32:11.650Z,07:48.3,1,score,Lions,Dana,2,false');
});

test('marks an undone event, and not its undo', () => {
  const driver = new MatchDriver('basketball').recordActions(HOME_BASKET);
  driver.undoEvent();
  expect(parseRows(driver)).toMatchObject([
    { type: 'score', undone: 'true' },
    { type: 'undo', undone: 'false' },
  ]);
});

test('marks a corrected event as undone', () => {
  const driver = new MatchDriver('basketball').recordActions(HOME_BASKET);
  driver.correctEvent({ kind: 'replace', seq: 1, action: { ...HOME_BASKET, value: 3 } });
  expect(parseRows(driver)).toMatchObject([
    { value: '2', undone: 'true' },
    { value: '3', undone: 'false' },
  ]);
});

test('keeps a team named like a formula as text', () => {
  const driver = new MatchDriver('basketball', { sides: createSides(2, ['=1+1']) }).recordActions(
    HOME_BASKET,
  );
  expect(parseRows(driver)[0].side).toBe("'=1+1");
});
