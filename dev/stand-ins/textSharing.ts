import { textSharing as phoneTextSharing } from '@/device/textSharing';
import type { TextSharing } from '@/device/types';

import { showDialog } from './showDialog';

export const textSharing: TextSharing = {
  ...phoneTextSharing,
  shareText: (message) => showDialog('Share sheet', message),
};
