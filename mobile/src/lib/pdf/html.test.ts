import { html } from './html';

describe('html', () => {
  it('escapes interpolated text in elements and attributes', () => {
    const text = `"><img src=x onerror='a'>&`;
    const escapedText = '&quot;&gt;&lt;img src=x onerror=&#39;a&#39;&gt;&amp;';

    expect(html`<p title="${text}">${text}</p>`.markup).toBe(
      `<p title="${escapedText}">${escapedText}</p>`,
    );
  });

  it('keeps nested markup without escaping it twice', () => {
    const cells = ['a&b', 'c'].map((text) => html`<b>${text}</b>`);

    expect(html`${cells}`.markup).toBe('<b>a&amp;b</b><b>c</b>');
  });

  it('prints zero and omits absent values', () => {
    expect(html`${0}${false}${null}${undefined}`.markup).toBe('0');
  });
});
