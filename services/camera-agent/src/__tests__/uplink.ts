import { once } from 'node:events';
import net from 'node:net';
import { onTestFinished } from 'vitest';

/** A TCP relay to the test server that records what the camera sends, and can fail like a link. */
export async function startUplink(serverUrl) {
  const sockets = new Set();
  const sentChunks = [];
  let isConnected = true;
  let nextImageFault = null;

  const relay = net.createServer((cameraSocket) => {
    if (!isConnected) return cameraSocket.destroy();
    const serverSocket = net.connect(Number(new URL(serverUrl).port), '127.0.0.1');
    const closeBoth = () => [cameraSocket, serverSocket].forEach((socket) => socket.destroy());
    let fault = null;
    for (const socket of [cameraSocket, serverSocket]) {
      sockets.add(socket.setNoDelay().on('error', closeBoth));
    }
    cameraSocket.on('close', () => serverSocket.end());
    serverSocket.on('close', () => cameraSocket.end());
    cameraSocket.on('data', (chunk) => {
      sentChunks.push(chunk);
      if (chunk.includes('POST /device/images')) [fault, nextImageFault] = [nextImageFault, null];
      const jpegOffset = chunk.indexOf(Buffer.from([0xff, 0xd8]));
      if (fault !== 'truncatedBody' || jpegOffset < 0) serverSocket.write(chunk);
      else serverSocket.end(chunk.subarray(0, jpegOffset + 0.6 * (chunk.length - jpegOffset)));
    });
    serverSocket.on('data', (chunk) => (fault ? closeBoth() : cameraSocket.write(chunk)));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const disconnect = () => {
    isConnected = false;
    sockets.forEach((socket) => socket.destroy());
  };
  onTestFinished(() => {
    disconnect();
    relay.close();
  });
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    sentChunks,
    disconnect,
    reconnect: () => (isConnected = true),
    /** `fault` is 'truncatedBody' or 'lostReply'. */
    failNextImage: (fault) => (nextImageFault = fault),
  };
}
