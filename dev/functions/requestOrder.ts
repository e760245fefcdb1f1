import { Server } from 'node:http';

import type { EventEmitter } from 'node:events';

/**
 * With all functions in one process, the emulator names the next one over a pipe and sends its
 * request over a socket. A request that was read first would run the function before it.
 */
export function readMessagesBeforeRequests(): void {
  const servers: EventEmitter = Server.prototype;
  const { emit } = servers;
  servers.emit = function emitInOrder(name, ...values): boolean {
    const send = (): boolean => emit.call(this, name, ...values);
    if (name !== 'request') {
      return send();
    }
    // The event loop polls the pipe between the two.
    setImmediate(() => setImmediate(send));
    return true;
  };
}
