// React Compiler is part of this preset; app.config.ts switches it on.
module.exports = { presets: ['babel-preset-expo'] };
