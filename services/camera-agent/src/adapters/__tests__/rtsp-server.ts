import { once } from 'node:events';
import { createServer } from 'node:net';
import { onTestFinished } from 'vitest';

const FRAME_SIZE = 16;
const FRAME_INTERVAL_MS = 10;
const PAYLOAD_TYPE = 96;
const SESSION_DESCRIPTION = [
  'v=0',
  `m=video 0 RTP/AVP ${PAYLOAD_TYPE}`,
  `a=rtpmap:${PAYLOAD_TYPE} raw/90000`,
  `a=fmtp:${PAYLOAD_TYPE} sampling=YCbCr-4:2:2; width=${FRAME_SIZE}; height=${FRAME_SIZE}; depth=8`,
  '',
].join('\r\n');

/** One white frame as uncompressed RTP (RFC 4175), framed for the RTSP connection. */
function createFramePacket(frameIndex) {
  const header = Buffer.alloc(18 + 6 * FRAME_SIZE);
  const pixels = Buffer.alloc(2 * FRAME_SIZE ** 2, Uint8Array.of(128, 235));
  header.write('$');
  header.writeUInt16BE(header.length + pixels.length - 4, 2);
  header.set([0x80, 0x80 | PAYLOAD_TYPE], 4);
  header.writeUInt16BE(frameIndex, 6);
  header.writeUInt32BE(frameIndex * 3600, 8);
  for (let row = 0; row < FRAME_SIZE; row++) {
    header.set([0, 2 * FRAME_SIZE, 0, row, row < FRAME_SIZE - 1 ? 0x80 : 0, 0], 18 + 6 * row);
  }
  return Buffer.concat([header, pixels]);
}

function streamFrames(socket) {
  let frameIndex = 1;
  const timer = setInterval(() => socket.write(createFramePacket(frameIndex++)), FRAME_INTERVAL_MS);
  socket.on('close', () => clearInterval(timer));
}

/** An IP camera on loopback that requires `credentials` and ends with the current test. */
export async function startRtspServer(credentials) {
  const requests = [];
  const server = createServer((socket) => {
    let pendingText = '';
    socket.on('error', () => undefined);
    socket.on('data', (chunk) => {
      pendingText += chunk.toString('latin1');
      if (!pendingText.endsWith('\r\n\r\n')) return;
      const request = pendingText;
      pendingText = '';
      requests.push(request);
      const isAuthorized = request.includes(`Authorization: Basic ${btoa(credentials)}\r\n`);
      const body = isAuthorized && request.startsWith('DESCRIBE') ? SESSION_DESCRIPTION : '';
      const lines = [
        `RTSP/1.0 ${isAuthorized ? '200 OK' : '401 Unauthorized'}`,
        /CSeq: \d+/.exec(request)[0],
        'WWW-Authenticate: Basic realm="camera"',
        'Transport: RTP/AVP/TCP;unicast;interleaved=0-1',
        `Content-Length: ${body.length}`,
      ];
      socket.write(`${lines.join('\r\n')}\r\n\r\n${body}`);
      if (isAuthorized && request.startsWith('PLAY')) streamFrames(socket);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { host: `127.0.0.1:${server.address().port}`, requests };
}
