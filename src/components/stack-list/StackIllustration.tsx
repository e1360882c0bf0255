import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useColors } from '../ui/theme-context';

/** Three parts in a housing, and the gap that they leave. */
export function StackIllustration(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={228} height={116} fill="none">
        <G strokeWidth={2} strokeLinejoin="round" strokeLinecap="round">
          <Path
            d="M2 26h18v62h188V26h18v80H2z"
            fill={colors.controlBackground}
            stroke={colors.textMuted}
          />
          <G fill={colors.takeSoft} stroke={colors.take}>
            <Rect x={22} y={44} width={52} height={42} rx={3} />
            <Rect x={76} y={56} width={34} height={30} rx={3} />
            <Rect x={112} y={36} width={62} height={50} rx={3} />
          </G>
          <Path
            d="M174 2v26M208 2v18M178 11h26M183 6l-5 5 5 5M199 6l5 5-5 5"
            stroke={colors.accent}
          />
        </G>
      </Svg>
    </View>
  );
}
