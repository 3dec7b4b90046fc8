import { HTTPException } from 'hono/http-exception';
import type { IncomingMessage } from 'node:http';

export const MAX_BODY_BYTES = 4096;

/**
 * Reads and parses the body, or rejects with an HTTPException of status 400 or 413.
 *
 * This reads Node's stream because `bodyLimit` and `req.json()` wrap it in a web stream, which on
 * Node 20 costs more than the rest of the request.
 */
export function readJsonBody(request: IncomingMessage): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let byteCount = 0;

    function appendChunk(chunk: Buffer): void {
      chunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount > MAX_BODY_BYTES) {
        request.off('data', appendChunk).off('end', parseChunks);
        reject(new HTTPException(413, { message: `body exceeds ${MAX_BODY_BYTES} bytes` }));
      }
    }

    function parseChunks(): void {
      try {
        resolve(JSON.parse(Buffer.concat(chunks).toString()));
      } catch {
        // The SyntaxError quotes the input, so it is not passed on.
        reject(new HTTPException(400, { message: 'body is not valid JSON' }));
      }
    }

    request.on('data', appendChunk).on('end', parseChunks);
    request.on('error', () => reject(new HTTPException(400, { message: 'body is incomplete' })));
  });
}
