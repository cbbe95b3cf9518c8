import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { onTestFinished } from "vitest";

/** A TCP proxy in front of PostgreSQL that simulates an outage, until the current test ends. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isOnline = true;

  const proxy = createServer((client) => {
    if (!isOnline) return void client.resetAndDestroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [client, upstream]) {
      sockets.add(socket.on("error", () => socket.destroy()));
    }
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void proxy.close());

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    setOnline(value: boolean) {
      isOnline = value;
      if (!isOnline) sockets.forEach((socket) => socket.destroy());
    },
  };
}
