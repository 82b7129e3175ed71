import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** A way to the server that can really be cut. A browser's offline mode lapses while a page opens or closes. */
export async function lineTo(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set();
  let isCut = false;
  const relay = createServer((socket) => {
    if (isCut) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port), hostname), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, hostname).unref(), "listening");
  return {
    url: `http://${hostname}:${relay.address().port}`,
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    mend() {
      isCut = false;
    },
  };
}
