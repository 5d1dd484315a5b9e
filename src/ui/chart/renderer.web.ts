// Only the package root resolves to the browser implementation, which draws DOM SVG.
export { SkiaChart, SkiaRenderer } from '@wuba/react-native-echarts';
