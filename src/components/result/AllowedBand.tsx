import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { GapLimits } from '../../types/model';
import type { GapScale } from '../../utils/chart-layout';
import { createThemedStyles } from '../ui/theme-context';
import { Interval } from './Interval';

interface AllowedBandProps {
  limits: GapLimits;
  scale: GapScale;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the band and under its limit lines. */
  children?: ReactNode;
}

const useStyles = createThemedStyles((colors) => ({
  band: { top: 0, bottom: 0, backgroundColor: colors.accentSoft },
  limitLine: { top: 0, bottom: 0, width: 1.5, marginLeft: -0.75, backgroundColor: colors.accent },
}));

/** The backdrop of every chart: the allowed range, with a line at each limit. */
export function AllowedBand({
  limits,
  scale: { band },
  style,
  children,
}: AllowedBandProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={style}>
      <Interval start={band.min} end={band.max} style={styles.band} />
      {children}
      {limits.gapMin !== null && <Interval start={band.min} style={styles.limitLine} />}
      {limits.gapMax !== null && <Interval start={band.max} style={styles.limitLine} />}
    </View>
  );
}
