import { format } from "date-fns";

/** Returns a function that prints a message with the time to stderr, unless it repeats the previous one. */
export function createProgressPrinter(): (message: string) => void {
  let lastMessage = "";
  return (message) => {
    if (message !== lastMessage) {
      console.error(`${format(new Date(), "HH:mm:ss")} ${message}`);
    }
    lastMessage = message;
  };
}
