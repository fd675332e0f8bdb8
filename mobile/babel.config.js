module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), with which screens and sheets load.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
