// Serves the browser preview. With --production the bundle is minified and does not reload.
const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');

const HOST = '127.0.0.1';
const port = Number(process.env.PORT || 8081);
const isProduction = process.argv.includes('--production');
const bundlePath = `/dev/preview/index.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`;

function servePage(request, response, next) {
  if (request.url.split('?')[0] !== '/') return next();
  const page = fs.readFileSync(path.join(__dirname, 'index.html'), 'utf8');
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(page.replace('BUNDLE_PATH', bundlePath));
}

function reportErrors(event) {
  if (event.error) console.error(event.error.message);
}

async function startServer() {
  const config = await Metro.loadConfig({config: path.join(__dirname, 'metro.config.js'), port});
  await Metro.runServer(
    {...config, reporter: {update: reportErrors}},
    {host: HOST, unstable_extraMiddleware: [servePage]},
  );
  const origin = `http://${HOST}:${port}`;
  console.log(`Cuelight preview: ${origin}\nBundling. The first time takes up to a minute.`);
  const response = await fetch(origin + bundlePath);
  await response.arrayBuffer();
  if (response.ok) console.log(`Ready at ${origin}`);
}

startServer().catch(error => {
  console.error(
    error.code === 'EADDRINUSE' ? `Port ${port} is in use. Set PORT to another.` : error,
  );
  process.exit(1);
});
