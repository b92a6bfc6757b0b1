import { render, screen } from "@testing-library/react-native";
import { ListCell } from "./ListCell";

function renderCell(onLayout: () => void) {
  render(<ListCell testID="cell" onLayout={onLayout} />);
  return screen.getByTestId("cell").props.onLayout;
}

test("sends a late layout event to the handler of the recycled cell", () => {
  const sendLayoutEvent = renderCell(jest.fn());
  const currentHandler = jest.fn();
  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);

  sendLayoutEvent({});

  expect(currentHandler).toHaveBeenCalledTimes(1);
});

test("drops a layout event that arrives after the cell is unmounted", () => {
  const handler = jest.fn();
  const sendLayoutEvent = renderCell(handler);
  screen.unmount();

  sendLayoutEvent({});

  expect(handler).not.toHaveBeenCalled();
});
