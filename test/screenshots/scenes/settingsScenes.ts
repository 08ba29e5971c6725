import type { Page } from 'playwright-core';
import { clickButtons, findVisible } from '../../browser/previewBrowser';
import type { Scene } from '../scene';

async function scrollSettingsTo(page: Page, testId: string) {
  await clickButtons(page, 'settings-button');
  await findVisible(page, testId).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const scenes: Scene[] = [
  { name: 'settings', open: (page) => clickButtons(page, 'settings-button') },
  { name: 'settings-privacy', open: (page) => scrollSettingsTo(page, 'usageStatsOn-switch') },
  {
    name: 'settings-about',
    prepare: () => ({ settings: { usageStatsOn: false } }),
    open: (page) => scrollSettingsTo(page, 'app-version'),
  },
  { name: 'settings-licenses', open: (page) => clickButtons(page, 'settings-button', 'licenses-button') },
  {
    name: 'settings-license-text',
    open: (page) => clickButtons(page, 'settings-button', 'licenses-button', 'license-Heebo'),
  },
];
