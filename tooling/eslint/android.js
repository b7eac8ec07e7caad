// Mistakes that a browser and Jest forgive, and that only an Android phone would show.

const NOT_IN_HERMES = 'Hermes, the engine on Android, does not have this.';
const missing = (object, ...properties) =>
  properties.map((property) => ({ object, property, message: NOT_IN_HERMES }));

const NO_CRYPTO = 'Android has no global crypto. Use expo-crypto.';
const noCrypto = { name: 'crypto', message: NO_CRYPTO };
const ITERATOR_HELPERS = 'map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray';

const engineSyntax = [
  {
    selector: ':matches(NewExpression, CallExpression)[callee.name="RegExp"]',
    message: 'Use a regex literal, which Hermes checks when the bundle is built.',
  },
  {
    selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]`,
    message: 'Iterators have no helper methods in Hermes. Spread into an array first.',
  },
];

/** For all code that runs on the phone, the shared package included. */
export const engineRules = {
  'no-restricted-globals': ['error', noCrypto],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: `${NOT_IN_HERMES} Sort a copy.` },
    ...missing('Object', 'groupBy'),
    ...missing('Map', 'groupBy'),
    ...missing('Array', 'fromAsync'),
    ...missing('Intl', 'Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'),
    ...missing('Intl', 'DisplayNames', 'DurationFormat', 'Locale'),
    ...['globalThis', 'window'].map((object) => ({
      object,
      property: 'crypto',
      message: NO_CRYPTO,
    })),
  ],
  'no-restricted-syntax': ['error', ...engineSyntax],
};

/** For the same code, less the files that only the web build takes. */
export const nativeRules = {
  'no-restricted-globals': [
    'error',
    noCrypto,
    { name: 'fetch', message: 'On Android it has no timeout and refuses file parts. Use `api`.' },
    ...['window', 'document', 'navigator', 'location', 'localStorage', 'sessionStorage'].map(
      (name) => ({ name, message: 'A phone has no page. Put this in a .web sibling.' }),
    ),
  ],
};

export const screenRules = {
  'no-restricted-syntax': [
    'error',
    ...engineSyntax,
    {
      // react/jsx-no-leaked-render would also refuse `disabled={a && b}`.
      selector:
        ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]',
      message: 'A 0 or an empty string would be drawn outside <Text>. Use a ternary.',
    },
    {
      selector: 'ObjectExpression > Property[key.name=/^font(Weight|Style)$/]',
      message: 'Android would fall back to the system font. Use a type token with its own family.',
    },
    {
      selector: 'JSXAttribute[name.name="allowFontScaling"], Property[key.name="allowFontScaling"]',
      message: 'Text follows the system size. Let it wrap, or mark it `capped`.',
    },
    {
      selector: 'Identifier[name="isInternetReachable"]',
      message: 'It is false on filtered networks that reach our server. Let our requests decide.',
    },
    {
      selector: 'Identifier[name="canOpenURL"]',
      message: 'Android hides other apps from canOpenURL. Call openURL and catch its failure.',
    },
  ],
};

const importBans = {
  keyboard: {
    name: 'react-native',
    importNames: ['KeyboardAvoidingView'],
    message: 'It does nothing edge to edge. Use react-native-keyboard-controller.',
  },
  safeArea: {
    name: 'react-native',
    importNames: ['SafeAreaView'],
    message: 'It does nothing on Android. Use react-native-safe-area-context.',
  },
  alert: {
    name: 'react-native',
    importNames: ['Alert'],
    message: 'It does nothing on the web. Ask in a sheet.',
  },
  modal: {
    name: 'react-native',
    importNames: ['Modal'],
    message: 'Gestures and toasts are dead in a bare Modal. Use the component that wraps it.',
  },
  text: {
    name: 'react-native',
    importNames: ['Text'],
    allowTypeImports: true,
    message: "It would be drawn in the system font. Use the app's Text.",
  },
  back: {
    name: 'react-native',
    importNames: ['BackHandler'],
    message: 'A listener keeps taking Back under other screens. Use useAndroidBack.',
  },
  image: {
    name: 'expo-image',
    message: 'One component owns image cache keys and tokens. Use that.',
  },
};

/** The one file that may use each banned import. */
export const wrappers = {
  modal: 'apps/mobile/src/components/*/Overlay.tsx',
  image: 'apps/mobile/src/components/atoms/Picture.tsx',
  text: 'apps/mobile/src/components/atoms/Text.tsx',
  back: 'apps/mobile/src/components/templates/useAndroidBack.ts',
};

/** The import bans, less the one that a file exists to wrap. */
export const bannedImports = (wrapped) =>
  Object.entries(importBans).flatMap(([key, ban]) => (key === wrapped ? [] : [ban]));
