// Runs `expo start`. When the settings name no server, it runs a local Supabase for as long as Expo does.
import { networkInterfaces } from 'node:os';

import { configuredServerUrl } from './configured-server';
import { DEVELOPMENT, localSupabase } from './local-supabase';
import { sentCodes } from './mailbox';
import { startPushGateway } from './push-gateway';
import { foregroundRunner, runScript } from './script';

const LOOPBACK = '127.0.0.1';

/** The address at which a phone on the same network finds this computer. */
function networkAddress(): string {
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? outward?.address ?? LOOPBACK;
}

async function printNewCodes(mailbox: string) {
  let printed = (await sentCodes(mailbox)).length;
  setInterval(async () => {
    const codes = await sentCodes(mailbox).catch(() => null);
    if (!codes) return;
    for (const { email, code } of codes.slice(printed)) console.log(`Sign-in code for ${email}: ${code}`);
    printed = codes.length;
  }, 500).unref();
}

async function startLocalServer({ forBrowser }: { forBrowser: boolean }) {
  const supabase = await localSupabase(DEVELOPMENT);
  console.log('Starting a local Supabase…');
  const { server, release } = await supabase.joinOrStart();
  // Null when the port is taken, as it is when another terminal runs this script too.
  const gateway = await startPushGateway(supabase.gateway);
  await printNewCodes(server.mailbox);

  const host = forBrowser ? LOOPBACK : networkAddress();
  const url = `http://${host}:${DEVELOPMENT.port}`;
  console.log(`The server is at ${url}. Sign in with any email address: its code appears here.`);
  return {
    env: {
      EXPO_PUBLIC_SUPABASE_URL: url,
      EXPO_PUBLIC_SUPABASE_KEY: server.key,
      EXPO_PUBLIC_DEV_PUSH_GATEWAY_URL: `http://${host}:${supabase.gateway.port}`,
      ...(forBrowser && { MODULE_SWAPS: JSON.stringify({ 'src/app/entry.tsx': 'dev/entry.tsx' }) }),
    },
    stop: () => release().finally(gateway?.stop),
  };
}

function goOnWithoutServer(error: Error) {
  console.warn(
    `${error.message}\nStarting with no server, so only "Try an assessment" works. To name one, see .env.example.`,
  );
  return null;
}

async function main(args: string[]) {
  const run = foregroundRunner();
  const given = (...flags: string[]) => flags.some((flag) => args.includes(flag));
  const forBrowser = given('--web', '-w');
  // Expo would assume a development build, which a fresh clone does not have.
  const target = given('--dev-client', '-d') ? [] : ['--go'];
  const local = configuredServerUrl()
    ? null
    : await startLocalServer({ forBrowser }).catch(goOnWithoutServer);
  try {
    process.exitCode = await run('expo', ['start', ...target, ...args], local?.env);
  } finally {
    await local?.stop();
  }
}

runScript(main);
