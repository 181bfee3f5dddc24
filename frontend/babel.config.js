module.exports = {
  presets: ['babel-preset-expo'],
  // Metro implements `import()`; Jest's CommonJS runtime does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
