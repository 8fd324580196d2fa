// A phone's notifications without the phone: it records what is shown, and is tapped by hand.
import type { Permission, PushGateway, Subject } from '@/features/notifications/services/pushGateway';

export interface Message {
  title: string;
  data: Subject;
}

export interface FakePhone {
  /** Null is an Android phone without Firebase. */
  token: string | null;
  permission: Permission;
  /** What the user says when asked. */
  answer: Permission;
  /** The notification whose tap started the app. */
  launchedBy: Message | null;
}

export function createFakePushGateway(setUp: Partial<FakePhone> = {}) {
  let openHandler: ((subject: Subject) => void) | null = null;
  let shouldShow: ((subject: Subject) => Promise<boolean>) | null = null;

  const defaults: FakePhone = { token: null, permission: 'askable', answer: 'granted', launchedBy: null };
  const phone = {
    ...defaults,
    ...setUp,
    timesAsked: 0,
    /** Everything that was ever shown, and what of it is still in the tray. */
    shown: [] as Message[],
    tray: [] as Message[],

    async receive(message: Message) {
      if (!shouldShow || (await shouldShow(message.data))) present(message);
    },

    /** Taps a notification: the newest, unless one is given. */
    open(message?: Message) {
      const tapped = message ?? phone.tray.at(-1);
      if (!tapped) throw new Error('There is no notification to open.');
      dismiss(tapped);
      if (openHandler) openHandler(tapped.data);
      else phone.launchedBy = tapped;
    },
  };

  function present(message: Message) {
    if (phone.permission !== 'granted') return;
    phone.shown.push(message);
    phone.tray.push(message);
  }

  function dismiss(message: Message) {
    phone.tray = phone.tray.filter((other) => other !== message);
  }

  const gateway: PushGateway = {
    async register() {
      if (phone.permission === 'askable') {
        phone.timesAsked += 1;
        phone.permission = phone.answer;
      }
      return phone.permission === 'granted' ? phone.token : null;
    },
    unregister: async () => phone.tray.forEach(dismiss),
    onOpen(handler) {
      const { launchedBy } = phone;
      phone.launchedBy = null;
      openHandler = handler;
      if (launchedBy) handler(launchedBy.data);
      return () => (openHandler = null);
    },
    onPush(handler) {
      shouldShow = handler;
      return () => (shouldShow = null);
    },
    permission: async () => phone.permission,
    show: async (title, data) => present({ title, data }),
    tray: async () =>
      phone.tray.map((message) => ({ subject: message.data, dismiss: async () => dismiss(message) })),
  };

  return { ...gateway, phone };
}
