import { readFile } from 'node:fs/promises';

interface SentCode {
  email: string;
  code: string;
}

async function codesInMailpit(url: string): Promise<SentCode[]> {
  const response = await fetch(`${url}/api/v1/messages?limit=10000`);
  const { messages }: { messages: { To: { Address: string }[]; Snippet: string }[] } = await response.json();
  return messages.reverse().flatMap(({ To, Snippet }) => {
    const code = /\d{6,10}/.exec(Snippet)?.[0];
    return code ? To.map(({ Address }) => ({ email: Address, code })) : [];
  });
}

async function codesInLog(path: string): Promise<SentCode[]> {
  const mails = (await readFile(path, 'utf8')).matchAll(/^To: (\S+)\nSubject: .*\n\n.*code is: (\d+)$/gm);
  return Array.from(mails, ([, email = '', code = '']) => ({ email, code }));
}

/** The sign-in codes that a local Supabase has mailed, oldest first. `mailbox` is Mailpit's URL or a log's path. */
export const sentCodes = (mailbox: string) =>
  mailbox.startsWith('http') ? codesInMailpit(mailbox) : codesInLog(mailbox);
