import Share from 'react-native-share';
import { shareSheet } from '@device/shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

describe('shareSheet', () => {
  test('does not treat a cancelled sheet as a failure', async () => {
    await shareSheet.shareText({ title: 'Handoff note', text: 'Stable.' });

    expect(Share.open).toHaveBeenLastCalledWith(
      expect.objectContaining({ failOnCancel: false }),
    );
  });

  test('percent-encodes filePath', async () => {
    await shareSheet.shareFile({
      title: 'Handoff note',
      filePath: '/tmp/bed #4.pdf',
      mimeType: 'application/pdf',
    });

    expect(Share.open).toHaveBeenLastCalledWith(
      expect.objectContaining({ url: 'file:///tmp/bed%20%234.pdf' }),
    );
  });
});
