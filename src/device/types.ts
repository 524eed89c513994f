export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again after each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground: (listener: () => void) => Unsubscribe;
}

export interface Links {
  getInitialUrl: () => Promise<string | null>;
  /** Calls `listener` with each link that opens the running app. */
  subscribe: (listener: (url: string) => void) => Unsubscribe;
  canOpenUrl: (url: string) => Promise<boolean>;
  /** Rejects if no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

export interface TextSharing {
  shareText: (message: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  readClipboard: () => Promise<string>;
}
