import { test } from './AppDriver';
import { enterThematicQuery } from './thematicQuery';

test('finds a quote that shares no word with the query', async ({ app }) => {
  await enterThematicQuery(app, 'sample', 'monarchy');

  await test.expect(app.getControl('button', /^A throne is only a chair/)).toBeVisible();
});
