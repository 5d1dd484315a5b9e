// This entry point leaves the library's SVG renderer out of the phone's bundle.
export { default as SkiaChart, SkiaRenderer } from '@wuba/react-native-echarts/skiaChart';
