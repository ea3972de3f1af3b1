export const textScaleOf = (fontScale: number) => fontScale;
