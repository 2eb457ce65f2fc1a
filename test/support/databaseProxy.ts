import {once} from 'node:events';
import {connect, createServer} from 'node:net';

import {Client} from 'pg';

/** A loopback proxy in front of PostgreSQL whose connections a test can drop and refuse. */
export const startDatabaseProxy = async databaseUrl => {
  const {host, port} = new Client(databaseUrl);
  const target = host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port};
  const sockets = new Set();
  let mode = 'forward';

  const server = createServer({allowHalfOpen: true}, client => {
    const upstream = connect(target);
    const closeBoth = () => [client, upstream].forEach(socket => socket.destroy());
    sockets.add(client);
    const handlersByMode = {
      forward: data => upstream.write(data),
      drop: closeBoth,
      ignore: () => {},
    };
    client.on('data', data => handlersByMode[mode](data));
    upstream.pipe(client);
    [client, upstream].forEach(socket => socket.on('error', closeBoth).on('close', closeBoth));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const closeConnections = () => sockets.forEach(socket => socket.destroy());
  return {
    databaseUrl: Object.assign(new URL(databaseUrl), {
      host: `127.0.0.1:${server.address().port}`,
      search: '',
    }).href,
    /** When a client sends data, `drop` closes its connection and `ignore` discards the data. */
    setMode: nextMode => {
      mode = nextMode;
    },
    closeConnections,
    stopProxy: () => {
      closeConnections();
      server.close();
    },
  };
};
