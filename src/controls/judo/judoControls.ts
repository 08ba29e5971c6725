import { defineControls } from '../controlDef';
import { JudoPanel } from './JudoPanel';

export const judoControls = defineControls({ Panel: JudoPanel, minHeight: 322, hasSideColumns: true });
