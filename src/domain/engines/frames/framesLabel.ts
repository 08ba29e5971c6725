import { createLabelFactory } from '../commonActions';

/** Snooker, pétanque and backgammon are separate engines that share the id `frames` and its translations. */
export const createFramesLabel = createLabelFactory('frames');
