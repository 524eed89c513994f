import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { NativeDateTimePicker } from '@/components/forms/NativeDateTimePicker';
import { fileExporter } from '@/device/fileExporter';
import { getLanguageCodes } from '@/device/languages';
import { lifecycle } from '@/device/lifecycle';
import { links } from '@/device/links';
import { createNetworkMonitor } from '@/device/network';
import { photoPicker } from '@/device/photoPicker';
import { receiptStore } from '@/device/receiptStore';
import { textSharing } from '@/device/textSharing';
import { upiApps } from '@/device/upiApps';

import type { Services } from './types';

/** The services that need no settings. */
export const phoneServices: Omit<Services, 'backend' | 'linkOrigin'> = {
  keyValueStore: AsyncStorage,
  network: createNetworkMonitor(),
  lifecycle,
  createId: randomUUID,
  getNow: () => Date.now(),
  getLanguageCodes,
  links,
  upiApps,
  textSharing,
  fileExporter,
  photoPicker,
  receiptStore,
  DateTimePicker: NativeDateTimePicker,
};
