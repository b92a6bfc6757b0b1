import { Share } from "react-native";
import { shareText } from "./shareText";

test("opens the system share sheet with the text as its message", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await shareText("Join my squad");

  expect(share).toHaveBeenCalledWith({ message: "Join my squad" });
});
