const mobileConfig = require('../mobile/tailwind.config');

module.exports = { ...mobileConfig, content: ['../mobile/src/**/*.{ts,tsx}'] };
