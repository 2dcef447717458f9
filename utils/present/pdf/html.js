import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

/** Only for markup that the app wrote itself. */
export const trusted = (text) => new Markup(text);

function render(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(render).join('');
  return value === null || value === undefined || value === false ? '' : escapeHtml(value);
}

/** A template in which every value is escaped, unless it is itself such a template. */
export const markup = (strings, ...values) =>
  trusted(strings.map((string, i) => string + render(values[i])).join(''));
