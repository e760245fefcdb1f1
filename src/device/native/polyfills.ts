// Hermes lacks both: plural forms for translations and random bytes for ids.
import 'intl-pluralrules';
import 'react-native-get-random-values';
