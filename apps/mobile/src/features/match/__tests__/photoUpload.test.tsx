import { analysePhoto, FAILED, resultIds, untilResults, uploadsOf } from "@test/matchFlow";
import { describePicture, device, JPEG_START, putPicture } from "@test/nativePhotos";
import { phoneFiles } from "@test/phoneNetworking";
import { aPhone, press } from "@test/renderApp";
import { act, screen, waitFor } from "@testing-library/react-native";

import { devicePhotos } from "@/services/photos/photos.device";

jest.mock("expo-file-system", () => jest.requireActual("@test/nativePhotos").fileSystem);
jest.mock("expo-image-manipulator", () => jest.requireActual("@test/nativePhotos").manipulator);
jest.mock("expo-image-picker", () => jest.requireActual("@test/nativePhotos").picker);

const SMALL = { width: 640, height: 480 };
const picturesKept = () => [...phoneFiles.keys()].filter((uri) => !uri.endsWith(".txt"));

function choose(picture = SMALL, reported = {}) {
  device.asset = { uri: putPicture("ImagePicker/picked.jpg", picture), ...reported };
}

/** The app on the phone's own photo adapter, with a picture waiting in the picker. */
async function openApp(picture, reported) {
  const phone = Object.assign(await aPhone(), { photos: devicePhotos });
  await phone.open();
  choose(picture, reported);
  return phone;
}

async function startUpload(phone, fault) {
  phone.backend.faults.analyse = fault;
  await press("Style match");
  await press("Take photo");
}

beforeEach(() => {
  phoneFiles.clear();
  Object.assign(device, { cameraAllowed: true, asset: undefined, pending: null, liveImages: 0 });
});

afterEach(() => jest.useRealTimers());

describe("the upload", () => {
  it.each([
    { width: 1800, height: 1200 },
    { width: 0, height: 0 },
  ])("is upright and 1024 high when the picker reports %j", async (reported) => {
    const phone = await openApp({ width: 1800, height: 1200, orientation: 6 }, reported);
    await analysePhoto();
    expect(describePicture(uploadsOf(phone)[0].body)).toEqual({
      width: 683,
      height: 1024,
      compress: 0.7,
    });
  });

  it("is a fresh JPEG with no position, even from a small HEIC that is labelled JPEG", async () => {
    const heic = { ...SMALL, format: "heic", gps: "30.06N" };
    const phone = await openApp(heic, { mimeType: "image/jpeg" });
    await analysePhoto("Room match");
    const [{ body, headers }] = uploadsOf(phone);
    expect(headers["content-type"]).toMatch(/^multipart\/form-data/);
    expect(body.toString()).toMatch(/name="mode"\r\n\r\nroom\r\n/);
    expect(body.includes(Buffer.concat([Buffer.from("\r\n\r\n"), JPEG_START]))).toBe(true);
    expect(describePicture(body)).toEqual({ ...SMALL, compress: 0.7 });
  });

  it("steps down in quality until it fits 150 kB, and leaves no copy behind", async () => {
    const phone = await openApp({ width: 4000, height: 3000, bytesAtFullQuality: 350_000 });
    await analysePhoto();
    const [{ body }] = uploadsOf(phone);
    expect(describePicture(body)).toEqual({ width: 1024, height: 768, compress: 0.4 });
    expect(body.length).toBeLessThan(150_000);
    expect(picturesKept()).toEqual([]);
    expect(device.liveImages).toBe(0);
  });
});

describe("a bad signal", () => {
  it.each(["error", "drop", "rubbish"])("retries the same photo after %s", async (fault) => {
    const phone = await openApp();
    await startUpload(phone, fault);
    await screen.findByText(FAILED);

    phone.backend.faults.analyse = undefined;
    await press("Try again");
    await untilResults();
    const [first, second] = uploadsOf(phone);
    expect(second.body).toEqual(first.body);
    expect(resultIds()).toEqual(["i1"]);
    expect(picturesKept()).toEqual([]);
  });

  it.each(["trickle", { delayMs: 40_000 }])("gives up on %j at 30 s", async (fault) => {
    const phone = await openApp();
    await press("Style match");
    await screen.findByText("Take photo");
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
    phone.backend.faults.analyse = fault;
    await press("Take photo");
    while (uploadsOf(phone).length === 0) {
      await act(() => new Promise(setImmediate));
    }
    await act(() => jest.advanceTimersByTimeAsync(29_000));
    expect(screen.getByLabelText("The signal is slow. Still trying…")).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByText(FAILED)).toBeOnTheScreen();
    expect(picturesKept()).toHaveLength(1);
  });

  it("lets her cancel with no error, and keeps the photo until she leaves", async () => {
    const phone = await openApp();
    await startUpload(phone, "trickle");
    await waitFor(() => expect(uploadsOf(phone)).toHaveLength(1));
    await press("Cancel");
    await screen.findByRole("button", { name: "Try again" });
    expect(screen.queryByText(FAILED)).toBeNull();

    await press("Back");
    await waitFor(() => expect(picturesKept()).toEqual([]));
  });

  it("keeps only the newer photo when she chooses another after a failure", async () => {
    const phone = await openApp();
    await startUpload(phone, "error");
    await screen.findByText(FAILED);
    choose({ width: 300, height: 200 });
    await press("Choose from library");
    await waitFor(() => expect(uploadsOf(phone)).toHaveLength(2));
    await screen.findByText(FAILED);
    expect(picturesKept().map((uri) => describePicture(phoneFiles.get(uri)).width)).toEqual([300]);
  });

  it("disables the picker while offline", async () => {
    const phone = await openApp();
    await press("Style match");
    act(() => phone.online.setState(false));
    expect(await screen.findByRole("button", { name: "Take photo" })).toBeDisabled();
    expect(screen.getByText("Needs connection")).toBeOnTheScreen();
  });
});

describe("the picker", () => {
  it("offers Settings when the camera is refused, and the library still works", async () => {
    const phone = await openApp();
    const open = jest.spyOn(phone.systemSettings, "open");
    device.cameraAllowed = false;
    await startUpload(phone);
    await screen.findByText("Allow camera/photos in Settings");
    await press("Open Settings");
    expect(open).toHaveBeenCalled();

    await press("Choose from library");
    await untilResults();
  });

  it("says so when the file is no picture, and uploads nothing", async () => {
    const phone = await openApp("not a picture");
    await startUpload(phone);
    await screen.findByText(/Couldn't open that photo/);
    expect([uploadsOf(phone), picturesKept(), device.liveImages]).toEqual([[], [], 0]);
  });
});

describe("after Android ends the app behind the camera", () => {
  it("analyses the waiting photo once, with the tool that she had opened", async () => {
    const phone = await openApp();
    [device.pending, device.asset] = [device.asset, undefined];
    await startUpload(phone);
    await waitFor(() => expect(phoneFiles.size).toBe(2));

    await phone.open();
    await untilResults();
    expect(uploadsOf(phone)).toHaveLength(1);
    expect(uploadsOf(phone)[0].body.toString()).toMatch(/name="mode"\r\n\r\nstyle\r\n/);
    await press("Back");
    expect(await screen.findByText("Spring Show")).toBeOnTheScreen();
    expect(picturesKept()).toEqual([]);
  });

  it.each([null, { code: "ERR_FAILED" }])("opens Discover and sweeps on %j", async (pending) => {
    const phone = await openApp();
    putPicture("ImageManipulator/old.jpg", SMALL);
    putPicture("A1B2.HEIC", SMALL);
    const other = putPicture("something-else.db", {});
    device.pending = pending;
    await phone.open();
    await waitFor(() => expect(picturesKept()).toEqual([other]));
    expect(screen.getByText("Spring Show")).toBeOnTheScreen();
    expect(uploadsOf(phone)).toEqual([]);
  });
});
