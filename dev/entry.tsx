// Stands in for src/app/entry.tsx in a browser. In its console:
//   await fakePush.deliver()   brings in the pushes that the server has sent to this browser
//   fakePush.tray              lists the notifications, pushed or local
//   fakePush.open()            taps the newest
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { App } from '@/app/App';
import { useSettings } from '@/lib/settings';
import { createFakePushGateway, type FakePhone, type Message } from './fake-push-gateway';

declare global {
  /** A browser flow sets this before the app loads. */
  var fakePushSetUp: Partial<FakePhone> | undefined;
}

const STORAGE_KEY = 'fake-push';

// As on a phone, the token and the permission outlast a restart.
const kept = { token: randomUUID(), delivered: 0, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
const gateway = createFakePushGateway({ ...kept, ...globalThis.fakePushSetUp });
const { phone } = gateway;
addEventListener('pagehide', () =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...kept, permission: phone.permission })),
);

async function deliver() {
  const reply = await fetch(`${process.env.EXPO_PUBLIC_DEV_PUSH_GATEWAY_URL}?token=${phone.token}`);
  const waiting: Message[] = (await reply.json()).slice(kept.delivered);
  kept.delivered += waiting.length;
  for (const message of waiting) await phone.receive(message);
  return waiting;
}

// Screenshots change the text size through the settings.
Object.assign(globalThis, { fakePush: Object.assign(phone, { deliver }), settings: useSettings });

registerRootComponent(() => <App pushGateway={gateway} />);
