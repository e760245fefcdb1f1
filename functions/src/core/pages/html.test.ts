import { html } from './html';

test('a value stays text in an element and in an attribute', () => {
  const typed = `"'><b>&`;
  const shown = '&quot;&#39;&gt;&lt;b&gt;&amp;';
  expect(html`<p title="${typed}">${typed}</p>`.markup).toBe(
    `<p title="${shown}">${shown}</p>`,
  );
});

test('markup nests, lists join, and absent parts vanish while zero stays', () => {
  const parts = [html`<i>a</i>`, '<', null, undefined, false, 0];
  expect(html`<b>${parts}</b>`.markup).toBe('<b><i>a</i>&lt;0</b>');
});

test('a stored object cannot pass for markup', () => {
  expect(html`${{ markup: '<b>' }}`.markup).not.toContain('<');
});
