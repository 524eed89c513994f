import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { textSharing } from './textSharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

describe('textSharing', () => {
  it('opens the share sheet with the message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

    await textSharing.shareText('Join us');

    expect(share).toHaveBeenCalledWith({ message: 'Join us' });
  });

  it('copies to the clipboard', async () => {
    await textSharing.copyText('asha@examplebank');

    expect(setStringAsync).toHaveBeenCalledWith('asha@examplebank');
  });
});
