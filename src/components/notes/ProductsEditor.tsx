import type { ReactElement } from 'react';

import { useSessionNote } from '../../hooks/queries/notes';
import { useNoteField } from '../../hooks/useNoteField';
import { addProducts, hasProduct, listProductLines } from '../../utils/productLines';
import { Chip } from '../Chip';
import { Row } from '../Stack';

import { NoteTextField } from './NoteTextField';

export function ProductsEditor({ bookingId }: { bookingId: string }): ReactElement {
  const field = useNoteField(bookingId, 'recommendedProducts');
  const previousProducts = listProductLines(useSessionNote(bookingId).data?.previousProducts ?? '');
  return (
    <>
      <NoteTextField
        field={field}
        label="Recommended products"
        placeholder="One product per line"
      />
      {previousProducts.some(product => !hasProduct(field.text, product)) && (
        <Row>
          <Chip
            label="Add last time's products"
            icon="history"
            onPress={() => field.changeText(addProducts(field.text, previousProducts))}
          />
        </Row>
      )}
    </>
  );
}
