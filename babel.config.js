// The native projects take the host of their app links from this value, so it has no port or path.
const HTTPS_ORIGIN_PATTERN = /^https:\/\/[a-z\d.-]+$/;

module.exports = function createBabelConfig(api) {
  const apiUrl = api.cache.using(() => process.env.TUPPENCE_API_URL);
  if (api.env('production') && !HTTPS_ORIGIN_PATTERN.test(apiUrl)) {
    throw new Error(
      `A release needs TUPPENCE_API_URL in the form https://api.example.com, got ${apiUrl}`,
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        {include: ['TUPPENCE_API_URL']},
      ],
      'react-native-worklets/plugin',
    ],
  };
};
