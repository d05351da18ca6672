const createMetroConfig = require('../mobile/createMetroConfig');

const config = createMetroConfig(__dirname);

// The ES build of class-validator throws on load under Metro's experimental import support.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
