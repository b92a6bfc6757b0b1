import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { fillField, pressButton } from "@test/actions";
import { buildBarcodeScanner } from "@test/barcodeScanner";
import { PROTEIN_BAR } from "@test/builders";
import { disconnectServer, getRequests, mockApi, reconnectServer } from "@test/mockApi";
import { renderApp } from "@test/renderApp";
import type { BarcodeScanner } from "@/services/device/DeviceServices";

function renderScanner(overrides: Partial<BarcodeScanner> = {}) {
  return renderApp({ url: "/food/scan", deviceServices: { barcodeScanner: buildBarcodeScanner(overrides) } });
}

/** Reports the codes as consecutive frames, without a render between them. */
async function scanCodes(...codes: unknown[]) {
  const { onScan } = (await screen.findByLabelText("Camera")).props;
  act(() => codes.forEach((code) => onScan(code)));
}

function findProduct() {
  return screen.findByRole("heading", { name: "Protein bar" });
}

describe("a scan", () => {
  test("is looked up once, however many frames report it", async () => {
    await renderScanner();

    await scanCodes(PROTEIN_BAR.barcode, PROTEIN_BAR.barcode, PROTEIN_BAR.barcode);

    await findProduct();
    expect(getRequests("getFoodByBarcode")).toHaveLength(1);
  });

  test("is ignored when it is not a valid barcode", async () => {
    await renderScanner();

    await scanCodes("12345", PROTEIN_BAR.barcode);

    expect(await findProduct()).toBeVisible();
  });

  test("of an unknown code opens Add this product", async () => {
    await renderScanner();

    await scanCodes("1234567890123");

    expect(await screen.findByRole("heading", { name: "Add this product" })).toBeVisible();
  });

  test.each([{ drop: "request" }, { status: 503 }] as const)(
    "is reported as offline after %j",
    async (fault) => {
      await renderScanner();
      mockApi.faults = [fault];

      await scanCodes("1234567890123");

      expect(await screen.findByText("You're offline")).toBeVisible();
    },
  );

  test("is looked up again by Retry", async () => {
    await renderScanner();
    disconnectServer();
    await scanCodes(PROTEIN_BAR.barcode);
    await screen.findByText("You're offline");
    reconnectServer();

    await pressButton("Retry");

    expect(await findProduct()).toBeVisible();
  });
});

describe("the camera", () => {
  test("turns its torch on", async () => {
    await renderScanner();

    await pressButton("Turn on the torch");

    expect(screen.getByLabelText("Camera")).toHaveProp("isTorchOn", true);
  });

  test("stops while another screen is in front", async () => {
    await renderScanner();
    await screen.findByLabelText("Camera");

    act(() => router.push("/food/trends"));

    await screen.findByRole("heading", { name: "Trends" });
    expect(screen.queryByLabelText("Camera", { includeHiddenElements: true })).toBeNull();
  });

  test("is explained when it cannot start", async () => {
    await renderScanner();

    fireEvent(await screen.findByLabelText("Camera"), "error");

    expect(await screen.findByText("The camera didn't start")).toBeVisible();
  });
});

describe("the permission", () => {
  const denied = { hasPermission: async () => false, requestPermission: async () => false };

  test("is explained while the system asks for it", async () => {
    await renderScanner({ ...denied, requestPermission: () => new Promise(() => {}) });

    expect(await screen.findByText("Allow the camera")).toBeVisible();
  });

  test("starts the camera when the user grants it", async () => {
    await renderScanner({ ...denied, requestPermission: async () => true });

    expect(await screen.findByLabelText("Camera")).toBeOnTheScreen();
  });

  test("links to the settings when it is denied", async () => {
    const { openSettings } = await renderScanner(denied);

    await pressButton("Open settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test("starts the camera on return from the settings", async () => {
    const hasPermission = jest.fn(async () => false);
    await renderScanner({ ...denied, hasPermission });
    await screen.findByText("Camera access is off");

    focusManager.setFocused(false);
    hasPermission.mockResolvedValue(true);
    focusManager.setFocused(true);

    expect(await screen.findByLabelText("Camera")).toBeOnTheScreen();
  });

  test("is not needed to type a code as the package prints it", async () => {
    await renderScanner(denied);

    await pressButton("Type the code");
    await fillField("Barcode number", "2 000000 000015");
    await pressButton("Look up");

    expect(await findProduct()).toBeVisible();
  });

  test("is not needed to search", async () => {
    await renderScanner(denied);

    await pressButton("Search");

    expect(await screen.findByLabelText("Search foods")).toBeVisible();
  });
});
