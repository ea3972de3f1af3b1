const USUAL_FONT_PX = 16;

/** react-native-web always reports 1, so the browser's own text size is read. */
export const textScaleOf = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_PX;
