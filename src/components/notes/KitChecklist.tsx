import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../config/colors';
import { sizes } from '../../config/layout';
import type { ArtistBooking } from '../../generated';
import { useNoteField } from '../../hooks/useNoteField';
import { hasProduct, toggleProduct } from '../../utils/productLines';
import { splitProductList } from '../../utils/text';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** The client's makeup list. A checked product is a line of the recommended products. */
export function KitChecklist({ booking }: { booking: ArtistBooking }): ReactElement | null {
  const { text, changeText } = useNoteField(booking.id, 'recommendedProducts');
  const products = splitProductList(booking.clientProducts);
  if (products.length === 0) {
    return null;
  }
  return (
    <View>
      <AppText variant="caption" style={styles.caption}>
        Makeup list · tap to recommend
      </AppText>
      {products.map(product => {
        const isRecommended = hasProduct(text, product);
        return (
          <Touchable
            key={product}
            role="checkbox"
            aria-label={product}
            aria-checked={isRecommended}
            onPress={() => changeText(toggleProduct(text, product))}
            style={styles.row}
          >
            <Icon
              name={isRecommended ? 'check-circle' : 'plus-circle-outline'}
              color={isRecommended ? 'accent' : 'caption'}
            />
            <AppText style={styles.product}>{product}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginBottom: 6 },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  product: { flex: 1 },
});
