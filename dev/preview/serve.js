const path = require('node:path');
const Metro = require('metro');

// `metro serve` would override the configured port with its own default.
async function servePreview() {
  const config = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
  });
  await Metro.runServer(config, {host: '127.0.0.1'});
  process.stdout.write(`Preview: http://127.0.0.1:${config.server.port}\n`);
}

servePreview();
