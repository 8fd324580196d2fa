// A push gateway that delivers nothing and remembers everything.
//   POST  {token, title, data}   what the server's `send` does
//   GET   ?token=T               the messages for T, oldest first
//   PUT   ?token=T&status=503    answer T's pushes with that status from now on
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

interface PushMessage {
  token: string;
  title: string;
  data: Record<string, string>;
}

/** Null when the port is taken. */
export async function startPushGateway(address: { port: number; host: string }) {
  const messages: PushMessage[] = [];
  const statuses = new Map<string | null, number>();

  async function answer(request: IncomingMessage): Promise<{ status: number; body?: PushMessage[] }> {
    const query = new URLSearchParams(request.url?.split('?')[1]);
    if (request.method === 'POST') {
      const message = (await json(request)) as PushMessage;
      const status = statuses.get(message.token) ?? 200;
      if (status === 200) messages.push(message);
      return { status };
    }
    if (request.method === 'PUT') statuses.set(query.get('token'), Number(query.get('status')));
    return { status: 200, body: messages.filter(({ token }) => token === query.get('token')) };
  }

  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*').setHeader('Content-Type', 'application/json');
    answer(request)
      .then(({ status, body }) => response.writeHead(status).end(JSON.stringify(body)))
      .catch(() => response.writeHead(400).end());
  });
  return once(server.listen(address), 'listening').then(
    () => ({ stop: () => server.close().closeAllConnections() }),
    () => null,
  );
}
