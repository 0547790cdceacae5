import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '@assets/theme';

const TICKS = Array.from({ length: 36 }, (_, index) => index * 10);

/** A compass rose over a mountain horizon, behind the setup cards. */
export const SkyBackdrop = () => {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 800" preserveAspectRatio="xMidYMid slice">
        <Circle cx={195} cy={420} r={225} fill={colors.selected} />
        {TICKS.map((degrees) => (
          <Line
            key={degrees}
            x1={195}
            x2={195}
            y1={195}
            y2={degrees % 30 === 0 ? 219 : 207}
            stroke={colors.accent}
            strokeOpacity={0.3}
            strokeWidth={2}
            transform={`rotate(${degrees} 195 420)`}
          />
        ))}
        <Path
          d="M0 520 70 440 120 490 200 400 280 500 330 460 390 520V800H0Z"
          fill={colors.divider}
          opacity={0.6}
        />
      </Svg>
    </View>
  );
};
