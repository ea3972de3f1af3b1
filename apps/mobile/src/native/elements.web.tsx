import type { AriaAttributes, CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import { PRESSED_OPACITY, type TouchableProps, type ViewProps, type WordsProps } from './elementProps';

// react-native-web's View, Text and Pressable each set up gestures, measuring and a layer to paint on, which the app
// never uses. A screen has hundreds of them, so they took most of a tap's time. These keep only its styles.

/** Each rule has a selector of no weight, so that any style from the app overrides it. */
const RESETS = `
  :where(.view, .words) { box-sizing: border-box; border: 0 solid; }
  :where(.view) { display: flex; flex-direction: column; flex-shrink: 0; align-content: flex-start; min-width: 0; min-height: 0; }
  :where(button.view) { align-items: stretch; margin: 0; padding: 0; background: none; font: inherit; text-align: start; touch-action: manipulation; }
  :where(button.view:enabled) { cursor: pointer; }
  button.view:enabled:active { opacity: ${PRESSED_OPACITY}; }
  :where(.words) { white-space: pre-wrap; overflow-wrap: break-word; }
  :where(.clamped) { display: -webkit-box; -webkit-box-orient: vertical; max-width: 100%; overflow: clip; }`;

document.head.append(Object.assign(document.createElement('style'), { textContent: RESETS }));

/** In a browser, StyleSheet is also the function that turns styles into class names and an inline style. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

function domProps(reset: string, styles: unknown[], aria: object) {
  const [classes, inline] = resolve(styles);
  return { ...(aria as AriaAttributes), className: `${reset} ${classes}`, style: inline ?? undefined };
}

export function View({ style, accessible, collapsable, testID, ...props }: ViewProps) {
  return <div data-testid={testID} {...domProps('view', [style], props)} />;
}

export function Words({ style, numberOfLines, selectable, ...props }: WordsProps) {
  const clamp = !!numberOfLines && { WebkitLineClamp: numberOfLines };
  const dom = domProps(clamp ? 'words clamped' : 'words', [styles.systemFont, clamp, style], props);
  return <div dir="auto" aria-level={props.role === 'heading' ? 1 : undefined} {...dom} />;
}

export function Touchable({ style, onPress, onPressIn, ...props }: TouchableProps) {
  return (
    <button type="button" onPointerDown={onPressIn} onClick={() => onPress()} {...domProps('view', [style], props)} />
  );
}

const styles = StyleSheet.create({ systemFont: { fontFamily: 'System' } });
