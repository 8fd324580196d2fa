import { createContext, use } from 'react';

/** What a notification is about. It is the `data` of the server's push. */
export interface Subject {
  sessionId: string;
  studentId: string;
}

/** Only the phone's own settings can undo `blocked`. */
export type Permission = 'granted' | 'askable' | 'blocked' | 'unsupported';

/** The app's one way to the device's notifications. Each `on…` returns the function that stops it. */
export interface PushGateway {
  /** Asks for permission if it may. Null when that is denied, or the device has no token to give. */
  register(): Promise<string | null>;
  /** Clears the tray and gives up the token. */
  unregister(): Promise<void>;
  /** Also reports, once, the notification that launched the app. */
  onOpen(handler: (subject: Subject) => void): () => void;
  /** Decides whether a push that arrives while the app is open is shown. */
  onPush(shouldShow: (subject: Subject) => Promise<boolean>): () => void;
  permission(): Promise<Permission>;
  /** Raises a local notification, which needs the permission but no token. */
  show(title: string, subject: Subject): Promise<void>;
  /** The app's notifications that the system still lists. */
  tray(): Promise<{ subject: Subject; dismiss(): Promise<void> }[]>;
}

export const PushGatewayContext = createContext<PushGateway | null>(null);

export function usePushGateway(): PushGateway {
  const gateway = use(PushGatewayContext);
  if (!gateway) throw new Error('The app was given no push gateway.');
  return gateway;
}
