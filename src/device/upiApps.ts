import { Platform } from 'react-native';

import { IOS_UPI_APPS, SYSTEM_UPI_APP } from '@/domain/settling/upi';

export const upiApps = Platform.OS === 'ios' ? IOS_UPI_APPS : [SYSTEM_UPI_APP];
