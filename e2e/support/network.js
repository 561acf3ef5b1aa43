const EVENT_PACKET_PREFIX = '42';
const ACKNOWLEDGEMENT_PACKET_PREFIX = '43';

const connectionsByPage = new WeakMap();

/** Proxies the page's Socket.IO connections, since offline emulation leaves WebSockets open. */
export async function trackSockets(page) {
  const connections = { isOffline: false, dropsAcknowledgement: false, sockets: [] };
  connectionsByPage.set(page, connections);
  await page.routeWebSocket(/\/socket\.io\//, async (socket) => {
    if (connections.isOffline) {
      await socket.close();
      return;
    }
    const server = socket.connectToServer();
    connections.sockets.push(socket, server);
    server.onMessage((packet) => {
      if (connections.dropsAcknowledgement && packet.startsWith(ACKNOWLEDGEMENT_PACKET_PREFIX)) {
        connections.dropsAcknowledgement = false;
        socket.close();
      } else if (!connections.dropsAcknowledgement || !packet.startsWith(EVENT_PACKET_PREFIX)) {
        socket.send(packet);
      }
    });
  });
}

/** Drops the server's events until its next acknowledgement, then drops that and the connection. */
export function dropNextAcknowledgement(page) {
  connectionsByPage.get(page).dropsAcknowledgement = true;
}

async function emulateNetwork(page, isOffline) {
  await page.context().setOffline(isOffline);
  // NetInfo listens for this event, which a real network change fires and the emulation does not.
  await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
}

export async function goOffline(page) {
  // A phone has its fonts in the app bundle, whereas the browser downloads each one on first use.
  await page.evaluate('Promise.all([...document.fonts].map((font) => font.load()))');
  const connections = connectionsByPage.get(page);
  connections.isOffline = true;
  await emulateNetwork(page, true);
  await Promise.all(connections.sockets.splice(0).map((socket) => socket.close()));
}

export async function goOnline(page) {
  connectionsByPage.get(page).isOffline = false;
  await emulateNetwork(page, false);
}

/** Fails API requests and sockets. The preview stays reachable, so the page can reload. */
export async function blockServer(page, apiUrl) {
  const connections = connectionsByPage.get(page);
  connections.isOffline = true;
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await Promise.all(connections.sockets.splice(0).map((socket) => socket.close()));
}

export async function unblockServer(page, apiUrl) {
  connectionsByPage.get(page).isOffline = false;
  await page.unroute(`${apiUrl}/**`);
}
