import path from 'node:path';

const ASSETS_DIRECTORY = path.join(__dirname, 'assets');

export const SAMPLE_FILES = {
  manual: path.join(ASSETS_DIRECTORY, 'manual.pdf'),
  photo: path.join(ASSETS_DIRECTORY, 'cut-webbing.jpg'),
  signature: path.join(ASSETS_DIRECTORY, 'signature.png'),
};
