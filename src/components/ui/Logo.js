import Svg, { G, Path, Rect } from 'react-native-svg';

/** The drawing of src/assets/images/logo.svg: raked rows that flatten from sound into lines of text. */
export default function Logo({ size = 72 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill="#005F73" />
      <G fill="none" strokeWidth={7} strokeLinecap="round">
        <Path d="M20 27q7-10 14 0t14 0t14 0t14 0" stroke="#F2C66D" />
        <Path d="M20 43q7-5 14 0t14 0t14 0t14 0" stroke="#A9DDE2" />
        <Path d="M20 58h56" stroke="#FFFFFF" />
        <Path d="M20 72h34" stroke="#FFFFFF" />
      </G>
    </Svg>
  );
}
