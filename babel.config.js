module.exports = (api) => {
  // Jest loads CommonJS, where a native import() throws.
  const plugins = api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [];
  return { presets: ['babel-preset-expo'], plugins };
};
