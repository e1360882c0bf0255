import { createContext, type ReactNode, type Ref, useContext } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type ScalableProps = TextProps & { 'aria-level'?: number | string };

/** The shape of react-native-web's `Text` and `TextInput`, which `forwardRef` creates. */
interface ForwardRefComponent {
  render: (props: ScalableProps, ref: Ref<unknown>) => ReactNode;
}

/** As on a phone, nested text inherits `maxFontSizeMultiplier`. */
const MaxFontScaleContext = createContext(Infinity);

function scaleComponent(component: object, fontScale: number): void {
  const { render } = component as ForwardRefComponent;

  function ScaledComponent(props: ScalableProps, ref: Ref<unknown>): ReactNode {
    const inheritedMaxScale = useContext(MaxFontScaleContext);
    // The only level 1 heading is the title of the platform header, which keeps its size.
    const isFixed = props.allowFontScaling === false || Number(props['aria-level']) === 1;
    const maxScale = isFixed ? 1 : (props.maxFontSizeMultiplier ?? inheritedMaxScale);
    const scale = Math.min(fontScale, maxScale);
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return (
      <MaxFontScaleContext value={maxScale}>
        {render({ ...props, style: [props.style, scaledStyle] }, ref)}
      </MaxFontScaleContext>
    );
  }

  Object.assign(component, { render: ScaledComponent });
}

/**
 * Stands in for the system's text size setting. react-native-web always reports a `fontScale` of 1,
 * and drops `allowFontScaling` and `maxFontSizeMultiplier` before they reach the DOM, so CSS cannot
 * do this. Must run before the first render.
 */
export function simulateFontScale(fontScale: number): void {
  scaleComponent(Text, fontScale);
  scaleComponent(TextInput, fontScale);
  const overrideDimensions = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);
}
