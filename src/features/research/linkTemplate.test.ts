import { LINK_PRESETS } from './linkPresets';
import { findTemplateError, MAX_TEMPLATE_LENGTH } from './linkTemplate';

it.each([
  'https://library.example/search?q={title}',
  'http://library.example:8080/isbn/{isbn}',
  'HTTPS://library.example?q={title} {author}',
  'https://library.example/#/search/{title}',
])('accepts %s', (template) => {
  expect(findTemplateError(template)).toBeNull();
});

it.each(LINK_PRESETS)('accepts the $name preset', ({ template }) => {
  expect(findTemplateError(template)).toBeNull();
});

it.each([
  ['', 'unsupportedScheme'],
  ['library.example/?q={title}', 'unsupportedScheme'],
  ['javascript:alert({title})', 'unsupportedScheme'],
  ['file:///books/{title}', 'unsupportedScheme'],
  ['tel:{isbn}', 'unsupportedScheme'],
  ['https://{title}.example/', 'placeholderInHost'],
  ['https://library.example{title}', 'placeholderInHost'],
  ['https:///{title}', 'invalidUrl'],
  ['https://\\/{title}', 'invalidUrl'],
  ['https://\t/{title}', 'invalidUrl'],
  ['https://library.example@other.example/{title}', 'invalidUrl'],
  ['https://town library.example/{title}', 'invalidUrl'],
  ['https://library.example/?q={publisher}', 'unknownPlaceholder'],
  ['https://library.example/?q={title', 'unknownPlaceholder'],
  ['https://library.example/?q={{title}}', 'unknownPlaceholder'],
  ['https://library.example/search', 'noPlaceholder'],
])('rejects %j as %s', (template, expectedError) => {
  expect(findTemplateError(template)).toBe(expectedError);
});

it('rejects a template longer than MAX_TEMPLATE_LENGTH', () => {
  const template = 'https://library.example/?q={title}'.padEnd(MAX_TEMPLATE_LENGTH + 1, 'a');
  expect(findTemplateError(template)).toBe('tooLong');
});
