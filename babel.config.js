module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest has no dynamic import; Metro keeps it, to split the web build.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
