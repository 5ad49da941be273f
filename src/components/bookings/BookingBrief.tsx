import type { ReactElement } from 'react';

import type { ArtistBooking } from '../../generated';
import { splitProductList } from '../../utils/text';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { Tag } from '../Tag';

/** What the client wrote in her request. */
export function BookingBrief({ booking }: { booking: ArtistBooking }): ReactElement {
  const products = splitProductList(booking.clientProducts);
  return (
    <Card>
      <Column gap={2}>
        <AppText variant="caption">Goal</AppText>
        <AppText color={booking.goalNote ? 'text' : 'secondary'}>
          {booking.goalNote || 'No goal given'}
        </AppText>
      </Column>
      <Column gap={6}>
        <AppText variant="caption">Makeup list</AppText>
        <Row isWrapping gap={6}>
          {products.map(product => (
            <Tag key={product} label={product} />
          ))}
          {products.length === 0 && <AppText color="secondary">No products listed</AppText>}
        </Row>
      </Column>
    </Card>
  );
}
