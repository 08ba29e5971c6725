import { act, fireEvent, screen } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';
import type { ReactTestInstance } from 'react-test-renderer';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/core/durations';
import type { FakeDevice } from '../fakes/FakeDevice';
import { advanceTime, flushPromises, relaunchApp, resizeWindow } from './appHarness';
import { pickItem } from './randomMatch';

const CONTROL_ROLES = new Set(['button', 'radio', 'tab', 'switch', 'checkbox']);
const TYPED_TEXTS = [
  '',
  '0',
  '1',
  '3',
  '12',
  '60',
  '180',
  '-4',
  '1:02.5',
  '999999',
  '=1+1',
  '<b>A&B</b>',
  'אריות',
  'A\nB\nC\nD\nE',
];
const TIME_ZONES = ['Asia/Jerusalem', 'America/Los_Angeles', 'Pacific/Auckland', 'UTC'];

/** Jest gives a test a copy of `process.env`, which `Date` does not read. */
export const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');

export interface VisibleElements {
  controls: ReactTestInstance[];
  fields: ReactTestInstance[];
  /** The topmost open dialog. */
  dialog?: ReactTestInstance;
  byTestId: Map<string, ReactTestInstance>;
}

/** The host elements under `root` that are not hidden, in one traversal. */
export function collectVisibleElements(root: ReactTestInstance): VisibleElements {
  const elements: VisibleElements = { controls: [], fields: [], byTestId: new Map() };
  const visitNode = (node: ReactTestInstance | string) => {
    if (typeof node === 'string') return;
    const { type, props } = node;
    if (typeof type === 'string') {
      if (props['aria-hidden'] || props.accessibilityElementsHidden) return;
      if (props.testID) elements.byTestId.set(props.testID, node);
      if (CONTROL_ROLES.has(props.role) && props.onClick) elements.controls.push(node);
      if (props.role === 'dialog') elements.dialog = node;
      if (props.onChangeText) elements.fields.push(node);
    }
    node.children.forEach(visitNode);
  };
  visitNode(root);
  return elements;
}

/** Does to the app whatever a person or a phone can: each step is one tap, one typed text or one device event. */
export class RandomUser {
  /** Keys of records that this user damaged. */
  readonly corruptedKeys = new Set<string>();

  private readonly weightedSteps: [
    weight: number,
    runStep: (pick: number, visible: VisibleElements) => Promise<unknown>,
  ][] = [
    [520, (pick, visible) => this.pressControl(pick, visible, 'control-panel')],
    [250, (pick, visible) => this.pressControl(pick, visible)],
    [40, (pick, visible) => this.typeText(pick, visible)],
    [100, (pick) => advanceTime(this.device, pickItem([100, 700, 3000, 40_000, 11 * MINUTE_MS], pick)!)],
    [12, (pick) => this.relaunchApp(pick)],
    [3, (pick) => this.changeLanguage(pick)],
    [15, (pick) => this.lockScreen(pick)],
    [
      20,
      (pick) =>
        act(async () => (pick % 4 === 0 ? this.device.disconnectDisplay() : this.device.connectDisplay())),
    ],
    [10, (pick) => (pick % 5 === 0 ? resizeWindow(844, 390) : resizeWindow(390, 844))],
    [6, async (pick) => (this.device.nowMs += pickItem([-HOUR_MS, -5000, 5000, HOUR_MS], pick)!)],
    [3, async (pick) => (hostEnvironment.TZ = pickItem(TIME_ZONES, pick))],
    [20, async (pick) => this.setDiskState(pick)],
    [1, async (pick) => this.corruptRecord(pick)],
  ];

  constructor(private readonly device: FakeDevice) {}

  /** `stepPick` is from 0 to 999. */
  async runStep(stepPick: number, pick: number, visible: VisibleElements) {
    let remainingWeight = stepPick;
    const [, runStep] = this.weightedSteps.find(([weight]) => (remainingWeight -= weight) < 0)!;
    await runStep(pick, visible);
  }

  /** What can be reached: the open dialog, else the element with `preferredTestId`, else the whole screen. */
  private getReachableElements(visible: VisibleElements, preferredTestId?: string) {
    const scope = visible.dialog ?? visible.byTestId.get(preferredTestId ?? '');
    return scope ? collectVisibleElements(scope) : visible;
  }

  private async pressControl(pick: number, visible: VisibleElements, preferredTestId?: string) {
    const { controls, byTestId } = this.getReachableElements(visible, preferredTestId);
    const control = (preferredTestId && byTestId.get('resume-button')) || pickItem(controls, pick);
    if (control) fireEvent(control, pick % 29 === 0 ? 'longPress' : 'press');
    await flushPromises();
  }

  private async typeText(pick: number, visible: VisibleElements) {
    const field = pickItem(this.getReachableElements(visible).fields, pick);
    if (field) fireEvent.changeText(field, pickItem(TYPED_TEXTS, pick >> 4)!.slice(0, field.props.maxLength));
    await flushPromises();
  }

  private relaunchApp(pick: number) {
    return relaunchApp(this.device, pickItem([0, 5000, 2 * HOUR_MS], pick));
  }

  private changeLanguage(pick: number) {
    this.device.systemLanguageCode = this.device.systemLanguageCode === 'en' ? 'he' : 'en';
    return this.relaunchApp(pick);
  }

  private async lockScreen(pick: number) {
    await act(async () => this.device.setForeground(false));
    this.device.nowMs += pickItem([2000, MINUTE_MS, HOUR_MS], pick)!;
    await act(async () => this.device.setForeground(true));
  }

  /** Mostly healthy; otherwise a full disk, or one on which every third write fails. */
  private setDiskState(pick: number) {
    const isFull = pick % 8 === 0;
    this.device.files.shouldFailWrite = isFull;
    this.device.storage.shouldFailWrite = (writeIndex) => isFull || (pick % 8 === 1 && writeIndex % 3 === 0);
  }

  private corruptRecord(pick: number) {
    const [key, text] = pickItem([...this.device.storage.items], pick) ?? [];
    if (key === undefined) return;
    this.device.storage.items.set(key, text!.slice(0, pick % text!.length));
    this.corruptedKeys.add(key);
  }
}

export function collectScreenElements() {
  return collectVisibleElements(screen.UNSAFE_root);
}
