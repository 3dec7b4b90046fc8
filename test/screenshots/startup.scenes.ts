import { scene } from './scene';

const STARTUP_FAILURES = [
  { name: 'crash', reply: { errorMessage: 'disk I/O error' }, title: 'Something went wrong' },
  { name: 'crash-newer-schema', reply: { rows: [{ user_version: 999 }] }, title: 'Update Endleaf' },
];

for (const { name, reply, title } of STARTUP_FAILURES) {
  scene(name, async ({ app, page, captureState }) => {
    await app.openPreview();
    // The replacement SQLite worker answers every request with `reply`.
    await page.route('**/vendor/sqlWorker.js', (route) =>
      route.fulfill({
        contentType: 'text/javascript',
        body: `onmessage = ({ ports }) => ports[0].postMessage(${JSON.stringify(reply)});`,
      }),
    );
    // React logs the caught error, which would fail the scene and open Metro's overlay.
    page.removeAllListeners('console');
    await page.reload();
    await app.getText(title).waitFor();
    await captureState(name);
  });
}
