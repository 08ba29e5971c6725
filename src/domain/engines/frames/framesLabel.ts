import { createLabelFactory } from '../../core/label';

/** Snooker, pétanque and backgammon are separate engines that share the id `frames` and its translations. */
export const createFramesLabel = createLabelFactory('frames');
