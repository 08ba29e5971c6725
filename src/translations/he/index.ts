import common from './common.json';
import match from './match.json';
import control from './control.json';
import log from './log.json';
import setup from './setup.json';
import settings from './settings.json';
import privacy from './privacy.json';
import teams from './teams.json';
import report from './report.json';
import sharing from './sharing.json';
import competitions from './competitions.json';
import timedPeriods from './timedPeriods.json';
import rallySets from './rallySets.json';
import tennis from './tennis.json';
import darts from './darts.json';
import frames from './frames.json';
import cricket from './cricket.json';
import baseball from './baseball.json';
import judo from './judo.json';
import chessClock from './chessClock.json';
import race from './race.json';
import intervalTimer from './intervalTimer.json';

export const he = {
  common,
  match,
  control,
  log,
  setup,
  settings,
  privacy,
  teams,
  report,
  sharing,
  competitions,
  timedPeriods,
  rallySets,
  tennis,
  darts,
  frames,
  cricket,
  baseball,
  judo,
  chessClock,
  race,
  intervalTimer,
};
