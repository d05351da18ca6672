const createMetroConfig = require('../mobile/createMetroConfig');

const config = createMetroConfig(__dirname);

// NativeWind compiles the styles inside this hook, so the replacement has to call it.
const { getTransformOptions } = config.transformer;

config.transformer.getTransformOptions = async (...args) => {
  const options = await getTransformOptions(...args);
  // The ES build of class-validator throws on load under Metro's experimental import support.
  return { ...options, transform: { ...options.transform, experimentalImportSupport: false } };
};

module.exports = config;
