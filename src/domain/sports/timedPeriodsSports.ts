import type { SportDef } from './sportDef';
import { basketball, basketball3x3 } from './timedPeriods/basketballSports';
import { americanFootball, football, futsal, rugby } from './timedPeriods/footballSports';
import { general } from './timedPeriods/generalSport';
import { fieldHockey, iceHockey } from './timedPeriods/hockeySports';
import { handball, netball, waterPolo } from './timedPeriods/throwingSports';

export const TIMED_PERIODS_SPORTS: SportDef[] = [
  basketball,
  basketball3x3,
  football,
  futsal,
  handball,
  waterPolo,
  netball,
  iceHockey,
  fieldHockey,
  rugby,
  americanFootball,
  general,
];
