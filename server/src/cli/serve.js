const LOG_FLUSH_LIMIT_MS = 2000;

async function shutDown(server, signal) {
  await server.close();
  // Normally the process has ended by then, but a log that nobody reads would hold it for ever.
  const endBySignal = () => process.removeAllListeners(signal).kill(process.pid, signal);
  setTimeout(endBySignal, LOG_FLUSH_LIMIT_MS).unref();
}

async function serve() {
  const { serverSettings } = await import('../settings/server.js');
  const settings = serverSettings();
  const { startServer } = await import('../server.js');
  const server = await startServer(settings);

  // A terminal and npm each send a signal; only the first may start the shutdown.
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= shutDown(server, signal)));
  }
  console.log(server.coverage);
  if (server.outbox) console.log(`SMTP_URL is not set, so mail is written to ${server.outbox}`);
  console.log(`Land Description Locator is running at ${server.url}`);
}

export function addServeCommand(program) {
  program.command('serve').description('run the backend and the web app').action(serve);
}
