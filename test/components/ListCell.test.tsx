import { render, screen } from '@testing-library/react-native';

import { ListCell } from '../../src/components/layout/ListCell';

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" index={3} onLayout={onLayout} />);
  return { onLayout, emitLayoutEvent: screen.getByTestId('cell').props.onLayout };
}

test('a mounted cell reports its layout', () => {
  const { onLayout, emitLayoutEvent } = renderCell();

  emitLayoutEvent();

  expect(onLayout).toHaveBeenCalledTimes(1);
});

test('a layout event of an unmounted cell is dropped', () => {
  const { onLayout, emitLayoutEvent } = renderCell();
  screen.unmount();

  emitLayoutEvent();

  expect(onLayout).not.toHaveBeenCalled();
});

test("a layout event of a recycled cell's former index is dropped", () => {
  const { onLayout, emitLayoutEvent } = renderCell();
  screen.rerender(<ListCell testID="cell" index={0} onLayout={onLayout} />);

  emitLayoutEvent();

  expect(onLayout).not.toHaveBeenCalled();
});
