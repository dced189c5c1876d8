import {View, type ViewProps} from 'react-native';
import {RADIUS} from '../theme/metrics';
import {createStyles} from '../theme/theme';

interface CardProps extends ViewProps {
  /** False for content that reaches the edges, such as list rows. */
  isPadded?: boolean;
}

export function Card({isPadded = true, style, ...props}: CardProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, isPadded && styles.padded, style]} />
  );
}

const useStyles = createStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  padded: {padding: 16, gap: 12},
}));
