import { DeviceEventEmitter, Keyboard } from 'react-native';

/** A phone's keyboard with its suggestion bar. */
const KEYBOARD_HEIGHT = 290;
const LAYOUT_DELAY_MS = 100;

function isField(target: EventTarget | null): boolean {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

/**
 * Covers the bottom of the window while a field has the focus, and sends Android's keyboard events, which
 * react-native-web's `Keyboard` never does.
 */
export function emulateKeyboard(): void {
  Object.assign(Keyboard, {
    addListener: DeviceEventEmitter.addListener.bind(DeviceEventEmitter),
    scheduleLayoutAnimation: () => {},
  });

  const panel = document.createElement('div');
  panel.dataset.testid = 'emulated-keyboard';
  panel.style.cssText = `position: fixed; inset: auto 0 0; height: ${KEYBOARD_HEIGHT}px; background: #C7CAD1`;
  panel.hidden = true;
  document.body.append(panel);

  // On a phone, a tap on a button leaves the focus in the field.
  addEventListener('mousedown', (event) => isField(event.target) || event.preventDefault());

  // The focus is polled because removing a focused field sends no event.
  let focusedField: Element | null = null;
  function updateKeyboard(): void {
    const field = isField(document.activeElement) ? document.activeElement : null;
    if (field !== focusedField) {
      focusedField = field;
      panel.hidden = !field;
      const event = { endCoordinates: { height: KEYBOARD_HEIGHT } };
      DeviceEventEmitter.emit(field ? 'keyboardDidShow' : 'keyboardDidHide', event);
      // A native scroll view brings the focused field into view when it shrinks.
      setTimeout(() => field?.scrollIntoView({ block: 'nearest' }), LAYOUT_DELAY_MS);
    }
    requestAnimationFrame(updateKeyboard);
  }
  updateKeyboard();
}
