// Globals that Hermes lacks. Entry points import this file first, because
// postal-mime reads TextDecoder while it loads.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { TextDecoder } from '@exodus/bytes/encoding.js';

Object.assign(globalThis, { TextDecoder });
