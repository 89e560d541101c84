// Hermes has neither Intl.PluralRules nor crypto.getRandomValues.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import 'react-native-get-random-values';
