import { readFileSync } from 'node:fs';
import { format } from 'node:util';

import { Skia } from '@shopify/react-native-skia';
import { configure } from '@testing-library/react-native';

// The date picker's Android dialogs are native modules, which it requires on import.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${name}Picker`,
    () => ({}),
  );
}

configure({ asyncUtilTimeout: 10_000 });

// React Navigation and LegendList update state from their own timers, which no test can wrap in
// `act`. Any other error logged by React or a library fails the test.
let loggedErrors: string[] = [];
beforeEach(() => {
  loggedErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => {
    if (!String(args[0]).includes('not wrapped in act')) loggedErrors.push(format(...args));
  });
});
afterEach(() => expect(loggedErrors).toEqual([]));

// The chart library calls `SkPath` methods that this Skia version deprecates; see docs/phone.md.
const logWarning = console.warn;
console.warn = (...args) => {
  if (!/SkPath\.\w+\(\) is deprecated/.test(args[0])) logWarning(...args);
};

// CanvasKit has no system fonts, and the chart's labels need one.
const fontProvider = Skia.TypefaceFontProvider.Make();
const fontData = Skia.Data.fromBytes(readFileSync('public/fonts/Fraunces-SemiBold.ttf'));
for (const family of ['sans-serif', 'Helvetica Neue']) {
  fontProvider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(fontData), family);
}
const createParagraphBuilder = Skia.ParagraphBuilder.Make.bind(Skia.ParagraphBuilder);
Skia.ParagraphBuilder.Make = (style) => createParagraphBuilder(style, fontProvider);
