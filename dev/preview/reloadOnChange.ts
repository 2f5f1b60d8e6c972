/** Reloads the page when Metro reports a changed module. */
export function reloadOnChange(): void {
  const entryPoints = [(document.getElementById('bundle') as HTMLScriptElement).src];
  const socket = new WebSocket(`ws://${location.host}/hot`);
  socket.onopen = () => socket.send(JSON.stringify({type: 'register-entrypoints', entryPoints}));
  socket.onmessage = event => {
    const {type, body} = JSON.parse(event.data);
    if (type === 'error') console.error(body.message);
    if (type !== 'update' || body.isInitialUpdate) return;
    if (body.added.length + body.modified.length + body.deleted.length > 0) location.reload();
  };
}
