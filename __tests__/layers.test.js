const {execFileSync} = require('node:child_process');

const IMPORTS = [
  ['rules/note/a.ts', 'react-native', true],
  ['rules/note/a.ts', '@reduxjs/toolkit', true],
  ['rules/note/a.ts', '../../components/Label', true],
  ['rules/note/a.ts', '../../store', true],
  ['rules/note/a.ts', '../numbers', false],
  ['components/A.tsx', '../store/types', true],
  ['services/a.ts', '../device', true],
  ['screens/lock/A.tsx', '../settings/Section', true],
  ['screens/jar/A.tsx', '../../services/storage', true],
  ['screens/jar/A.tsx', 'react-native-sensors', true],
  ['screens/jar/A.tsx', '../../store/hooks', false],
];

// In a process of its own, as the Jest set-up takes away what ESLint needs.
const LINT = `
  const eslint = new (require('eslint').ESLint)();
  Promise.all(JSON.parse(process.argv[1]).map(async ([file, source]) => {
    const [{messages}] = await eslint.lintText('import "' + source + '";', {filePath: 'src/' + file});
    return [file, source, messages.some(({ruleId}) => /no-restricted/.test(ruleId))];
  })).then(verdicts => console.log(JSON.stringify(verdicts)));
`;

test('the linter refuses imports against the layers, and no others', () => {
  const verdicts = execFileSync(process.execPath, [
    '-e',
    LINT,
    JSON.stringify(IMPORTS),
  ]);
  expect(JSON.parse(verdicts)).toEqual(IMPORTS);
});
