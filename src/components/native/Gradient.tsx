import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../../types/nativeViews';

const START_POINT = { x: 0, y: 0 };

const END_POINT_BY_DIRECTION = {
  vertical: { x: 0, y: 1 },
  horizontal: { x: 1, y: 0 },
};

export const Gradient = ({
  direction,
  ...gradientProps
}: GradientProps): ReactElement => (
  <LinearGradient
    start={START_POINT}
    end={END_POINT_BY_DIRECTION[direction]}
    {...gradientProps}
  />
);
