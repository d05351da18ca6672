const path = require('node:path');

// React Compiler memoizes the primitives, which render from their props and contexts alone. Other
// code reads mutable state while it renders, such as a form's values and the stored files.
const COMPILED_DIRECTORY = path.join(__dirname, 'src/components/ui');

module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    plugins: [['babel-plugin-react-compiler', { sources: [COMPILED_DIRECTORY] }]],
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  };
};
