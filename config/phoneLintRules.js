// These APIs pass the type checker and work in Jest or the browser preview, but fail on a phone.
const RUNTIME_MESSAGE = 'Neither Hermes nor Expo implements this API.';
const BROWSER_MESSAGE = 'This works only in the browser preview.';
const IOS_ONLY_MESSAGE = 'This API does not exist on Android.';
const ENTRY_MESSAGE = 'Pass the implementation from the entry point.';
const PRESSABLE_MESSAGE = 'Use @/ui/Pressable, which ignores the second half of a double tap.';

const TIDE_PREDICTOR_MESSAGE =
  "Hermes miscompiles this library's search for extremes in release builds. Use domain/tides.";

const MISSING_GLOBALS = [
  'Atomics',
  'Buffer',
  'crypto',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
  'WebAssembly',
];

const BROWSER_GLOBALS = ['document', 'localStorage', 'location', 'navigator', 'window'];

const MISSING_METHODS = ['throwIfAborted', 'toBase64', 'toHex', 'toSorted'];

const MISSING_PROPERTIES_BY_OBJECT = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  signal: ['reason'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const ITERATOR_HELPER_PATTERN =
  /^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/;

// Expo's types add these to React Native's styles.
const BROWSER_STYLE_PATTERN =
  /^(backdropFilter|backgroundImage|grid(Auto|Template)\w+|overflow[XY]|textOverflow|touchAction|wordWrap)$/;

// With optimization on, Hermes can apply one branch's assignments on both branches of such a loop.
const ENDLESS_LOOP_SELECTOR =
  ':matches(WhileStatement[test.type="Literal"], DoWhileStatement[test.type="Literal"], ForStatement:not([test]))';

// A call in the body of a component or a hook, outside its handlers and effects.
const RENDER_CALL_SELECTOR =
  ':function[id.name=/^(use)?[A-Z]/] CallExpression:not(:function :function *)';

const RESTRICTED_SYNTAX = [
  {
    selector: `${RENDER_CALL_SELECTOR}:matches([callee.name=/^get(LocalState|Profile|Records?)$/], [callee.property.name=/^(getDefaultValues|getTimeMs|getTimeZone|getValues|isOnline)$/])`,
    message: 'React Compiler caches this result. Read changing state through a subscribing hook.',
  },
  {
    selector: ':not(VariableDeclarator) > CallExpression[callee.name="useRef"]',
    message: 'React Compiler can make a nested useRef call conditional. Assign it to a variable.',
  },
  {
    selector: `${ENDLESS_LOOP_SELECTOR} > BlockStatement > IfStatement[alternate]:last-child`,
    message:
      'Hermes miscompiles a loop with no condition that ends in if/else. Give it a condition.',
  },
  {
    selector: `MemberExpression[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0][property.name=${ITERATOR_HELPER_PATTERN}]`,
    message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
  },
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the v flag.' },
  {
    selector: 'NewExpression[callee.name="TextDecoder"] > Literal[value!="utf-8"]',
    message: "Expo's TextDecoder supports only utf-8.",
  },
  {
    selector: 'MemberExpression[property.name="formatToParts"]',
    message: 'Hermes implements formatToParts differently on iOS and Android.',
  },
  { selector: `Property[key.name=${BROWSER_STYLE_PATTERN}]`, message: BROWSER_MESSAGE },
  {
    selector: 'Property[key.name="position"][value.value=/^(fixed|sticky)$/]',
    message: BROWSER_MESSAGE,
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: ENTRY_MESSAGE,
  },
];

const PHONE_RULES = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message: RUNTIME_MESSAGE })),
    ...BROWSER_GLOBALS.map((name) => ({ name, message: BROWSER_MESSAGE })),
    { name: '__DEV__', message: ENTRY_MESSAGE },
  ],
  'no-restricted-imports': [
    'error',
    { name: 'react-native', importNames: ['ActionSheetIOS'], message: IOS_ONLY_MESSAGE },
    { name: 'react-native', importNames: ['Pressable'], message: PRESSABLE_MESSAGE },
    {
      name: '@neaps/tide-predictor',
      allowImportNames: ['astro', 'constituents'],
      message: TIDE_PREDICTOR_MESSAGE,
    },
    { name: '@neaps/tide-database', message: 'This package has 12 MB. Use assets/stations.' },
    { name: '@expo/ui/swift-ui', message: IOS_ONLY_MESSAGE },
  ],
  'no-restricted-properties': [
    'error',
    { object: 'Alert', property: 'prompt', message: IOS_ONLY_MESSAGE },
    ...['getExtremesPrediction', 'getTimelinePrediction', 'getWaterLevelAtTime'].map(
      (property) => ({ property, message: TIDE_PREDICTOR_MESSAGE }),
    ),
    ...MISSING_METHODS.map((property) => ({ property, message: RUNTIME_MESSAGE })),
    ...Object.entries(MISSING_PROPERTIES_BY_OBJECT).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: RUNTIME_MESSAGE })),
    ),
  ],
  'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
};

module.exports = { PHONE_RULES };
