// ESLint rules against code that works in the preview and in Jest, but fails on a phone.
const MISSING_API_MESSAGE =
  'Hermes or React Native does not reliably implement this.';

const RESTRICTED_GLOBALS = [
  'alert',
  'document',
  'navigator',
  'process',
  'URL',
  'URLSearchParams',
  'window',
];
const RESTRICTED_PROPERTIES_BY_OBJECT = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  StyleSheet: ['absoluteFillObject'],
};
const RESTRICTED_METHODS = [
  'formatRange',
  'formatToParts',
  'getReader',
  'isWellFormed',
  'toSorted',
  'toWellFormed',
];

const STYLE_PROPERTY =
  'CallExpression[callee.object.name="StyleSheet"] Property Property';
const WORKLET_HOOK =
  'CallExpression[callee.name=/^use(Animated(Props|Reaction|ScrollHandler|Style)|DerivedValue)$/]';
const CONTROL =
  'JSXElement[openingElement.name.name=/^(Button|Checkbox|Chip|IconButton|Pressable|Touchable)$/]';
const JSX_CONDITION =
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]';
const NUMBER_NAME = '/(^(length|size)|count|index|pence|percent)$/i';

const RESTRICTED_SYNTAX = [
  {
    selector: 'JSXOpeningElement > JSXIdentifier[name=/^[a-z]/]',
    message: 'A phone has no HTML elements.',
  },
  {
    selector: `${JSX_CONDITION}:matches([left.name=${NUMBER_NAME}], [left.property.name=${NUMBER_NAME}], [left.expression.property.name=${NUMBER_NAME}])`,
    message: 'Compare the number: a 0 here is rendered outside Text.',
  },
  {
    selector: `${STYLE_PROPERTY}[key.name=/^(background|border|float|grid.*|objectPosition|outline|overflow[XY]|overflowWrap|textDecoration|textOverflow|visibility|whiteSpace|wordBreak)$/]`,
    message: 'This style property exists only on the web.',
  },
  {
    selector: `${STYLE_PROPERTY} > Literal[value=/^(block|calc.*|fixed|grid|inline.*|sticky|[0-9.]+(px|r?em|v[hw]))$/]`,
    message: 'This style value exists only on the web.',
  },
  {
    selector: `${WORKLET_HOOK} CallExpression > Identifier.callee:not([name=/^(clamp|interpolate.*|scheduleOnRN|with[A-Z].*)$/])`,
    message:
      'A worklet runs on the UI thread, where ordinary functions cannot be called.',
  },
  {
    selector: `${CONTROL} ${CONTROL}`,
    message: 'VoiceOver cannot reach a control inside another.',
  },
  {
    selector:
      'JSXAttribute[name.name="autoComplete"] > Literal[value=/^address-line/]',
    message:
      'Android maps this hint to the wrong part of an address: use AddressFields.',
  },
];

module.exports = {
  'no-restricted-globals': [
    'error',
    {name: '__DEV__', message: 'Only the entry point knows the build type.'},
    ...RESTRICTED_GLOBALS.map(name => ({name, message: MISSING_API_MESSAGE})),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(RESTRICTED_PROPERTIES_BY_OBJECT).flatMap(
      ([object, properties]) =>
        properties.map(property => ({
          object,
          property,
          message: MISSING_API_MESSAGE,
        })),
    ),
    ...RESTRICTED_METHODS.map(property => ({
      property,
      message: MISSING_API_MESSAGE,
    })),
  ],
  'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
  // These components wrap their children in Text.
  'react-native/no-raw-text': ['error', {skip: ['Caption', 'ReviewPrompt']}],
};
