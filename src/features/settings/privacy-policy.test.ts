import { readFileSync } from 'node:fs';
import { PRIVACY_POLICY } from './privacy-policy';

test('the manual’s privacy page has the same words as the app’s', () => {
  const sections = PRIVACY_POLICY.map(
    ({ heading, points }) => `## ${heading}\n\n${points.map((point) => `- ${point}\n`).join('')}`,
  );
  expect(readFileSync('docs/privacy.md', 'utf8')).toBe(['# Privacy\n', ...sections].join('\n'));
});
