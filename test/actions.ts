import { fireEvent, screen } from "@testing-library/react-native";

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

export async function chooseOption(name: string) {
  fireEvent.press(await screen.findByRole("radio", { name }));
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
