import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a file with its type for both platforms', async () => {
  const uri = 'file:///cache/exports/Final.pdf';

  await sharing.shareFile({ uri, fileName: 'Final.pdf', mimeType: 'application/pdf', uti: 'com.adobe.pdf' });

  expect(shareAsync).toHaveBeenCalledWith(uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Final.pdf',
  });
});

it('shares text as a message, not as a file', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('Lions 58, Hawks 54');

  expect(share).toHaveBeenCalledWith({ message: 'Lions 58, Hawks 54' });
});
