import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '../../config/colors';
import { radii, sizes } from '../../config/layout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Picture } from '../Picture';
import { Touchable } from '../Touchable';

interface ImageTileProps {
  uri: string;
  /** Names the image in the label of the Remove button, such as "picture 2". */
  name: string;
  /** Omit it to hide the Remove button. */
  onRemove?(): void;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

export function ImageTile({ uri, name, onRemove, style, children }: ImageTileProps): ReactElement {
  return (
    <View style={[styles.tile, style]}>
      <Picture source={uri} style={StyleSheet.absoluteFill} />
      {children}
      {onRemove && (
        <Touchable aria-label={`Remove ${name}`} onPress={onRemove} style={styles.removeButton}>
          <View style={styles.removeCircle}>
            <Icon name="close" size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

interface AddImageTileProps {
  label: string;
  isDisabled: boolean;
  onPress(): void;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

export function AddImageTile({
  label,
  isDisabled,
  onPress,
  style,
}: AddImageTileProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.addTile, style]}
    >
      <Icon name="plus" size={26} color={isDisabled ? 'disabled' : 'accent'} />
      <AppText variant="caption" color={isDisabled ? 'disabled' : 'secondary'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.picture, overflow: 'hidden' },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 6,
    alignItems: 'flex-end',
  },
  removeCircle: { padding: 4, borderRadius: radii.capsule, backgroundColor: colors.scrim },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 4,
    borderRadius: radii.picture,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.disabled,
  },
});
