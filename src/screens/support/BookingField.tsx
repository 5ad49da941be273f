import { type ReactElement, useState } from 'react';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useBooking } from '../../hooks/queries/bookings';
import { useTimeZone } from '../../hooks/queries/me';

import { BookingPicker } from './BookingPicker';
import { formatBooking } from './ticketText';

interface BookingFieldProps {
  bookingId: string | null;
  onChange(bookingId: string | null): void;
}

export function BookingField({ bookingId, onChange }: BookingFieldProps): ReactElement {
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <Card isList>
      {bookingId ? (
        <LinkedBookingRow bookingId={bookingId} onRemove={() => onChange(null)} />
      ) : (
        <ListRow
          icon="calendar-plus-outline"
          title="Link a session (optional)"
          onPress={() => setIsPickerVisible(true)}
        />
      )}
      <Sheet
        isVisible={isPickerVisible}
        title="Which session?"
        onClose={() => setIsPickerVisible(false)}
      >
        <BookingPicker
          onPick={pickedId => {
            onChange(pickedId);
            setIsPickerVisible(false);
          }}
        />
      </Sheet>
    </Card>
  );
}

function LinkedBookingRow(props: { bookingId: string; onRemove(): void }): ReactElement {
  const { data: booking } = useBooking(props.bookingId);
  const timeZone = useTimeZone();
  return (
    <ListRow
      icon="calendar-outline"
      title="Linked session"
      subtitle={booking && formatBooking(booking, timeZone)}
      trailing={<IconButton icon="close" label="Remove session" onPress={props.onRemove} />}
    />
  );
}
