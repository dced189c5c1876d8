import {View} from 'react-native';
import {RADIUS} from '../theme/metrics';
import {createStyles} from '../theme/theme';
import {Icon, type IconName} from './Icon';

export function IconTile({icon}: {icon: IconName}) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} size={22} color="accent" />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
}));
