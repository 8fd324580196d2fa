import { env } from 'node:process';

const TIMEOUT_MS = 8000;
const GONE = 410;

type Outcome = 'sent' | 'no_gateway' | 'token_gone' | 'failed';

export async function send(token: string, title: string, data: Record<string, string>): Promise<Outcome> {
  const { PUSH_GATEWAY_URL: url, PUSH_GATEWAY_SECRET: secret } = env;
  if (!url) return 'no_gateway';
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(secret && { Authorization: `Bearer ${secret}` }) },
      body: JSON.stringify({ token, title, data }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (response.ok) return 'sent';
    if (response.status === GONE) return 'token_gone';
    console.error(`The push gateway answered ${response.status}`);
  } catch (error) {
    console.error('The push gateway could not be reached', error);
  }
  return 'failed';
}
